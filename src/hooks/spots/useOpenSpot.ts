import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes Spot detail, so that Back also works from one spot to the previous one. */
export function useOpenSpot(): (spotId: string) => void {
  const navigation = useNavigation();
  return (spotId) => navigation.dispatch(StackActions.push('SpotDetail', { spotId }));
}
