import { useNavigation } from '@react-navigation/native';

import { setMapDestination, type MapDestination } from '@/stores/mapViewStore';

/** Returns a function that opens the Map tab at `destination`. */
export function useShowOnMap(): (destination: MapDestination) => void {
  const navigation = useNavigation();
  return (destination) => {
    setMapDestination(destination);
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  };
}
