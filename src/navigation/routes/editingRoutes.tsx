import { SpotFormScreen } from '@/screens/editing/SpotFormScreen';
import { SpotHistoryScreen } from '@/screens/editing/SpotHistoryScreen';

import { RootStack } from '../RootStack';

export type EditingRoutes = {
  SpotForm: { spotId?: string } | undefined;
  SpotHistory: { spotId: string };
};

export const editingPaths = {
  SpotHistory: 'spots/:spotId/history',
};

export const editingScreens = (
  <>
    <RootStack.Screen name="SpotForm" component={SpotFormScreen} />
    <RootStack.Screen name="SpotHistory" component={SpotHistoryScreen} />
  </>
);
