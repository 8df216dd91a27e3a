import type { Schemas } from '@/api/types';
import { BrowseTypesScreen } from '@/screens/spots/BrowseTypesScreen';
import { SearchScreen } from '@/screens/spots/SearchScreen';
import { SpotDetailScreen } from '@/screens/spots/SpotDetailScreen';
import { SpotTypeScreen } from '@/screens/spots/SpotTypeScreen';

import { RootStack } from '../RootStack';

export type SpotRoutes = {
  Search: { origin: 'discover' | 'map' };
  BrowseTypes: undefined;
  SpotType: { type: Schemas['SpotType'] };
  SpotDetail: { spotId: string };
};

export const spotPaths = {
  BrowseTypes: 'types',
  SpotDetail: 'spots/:spotId',
};

export const spotScreens = (
  <>
    <RootStack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="BrowseTypes" component={BrowseTypesScreen} />
    <RootStack.Screen name="SpotType" component={SpotTypeScreen} />
    <RootStack.Screen name="SpotDetail" component={SpotDetailScreen} />
  </>
);
