import type { Schemas } from '@/api/types';
import { SpotWorksScreen } from '@/screens/works/SpotWorksScreen';
import { WorkDetailScreen } from '@/screens/works/WorkDetailScreen';
import { WorkFormScreen } from '@/screens/works/WorkFormScreen';
import { WorkSpotPickerScreen } from '@/screens/works/WorkSpotPickerScreen';

import { RootStack } from '../RootStack';

export type WorkRoutes = {
  WorkDetail: { workId: string };
  SpotWorks: { spotId: string };
  /** Edits `workId`, or creates a work linked to `spotId`. The picker returns `pickedSpot`. */
  WorkForm: { spotId?: string; workId?: string; pickedSpot?: Schemas['LinkedSpot'] } | undefined;
  WorkSpotPicker: undefined;
};

export const workPaths = {
  WorkDetail: 'works/:workId',
  SpotWorks: 'spots/:spotId/works',
};

export const workScreens = (
  <>
    <RootStack.Screen name="WorkDetail" component={WorkDetailScreen} />
    <RootStack.Screen name="SpotWorks" component={SpotWorksScreen} />
    <RootStack.Screen name="WorkForm" component={WorkFormScreen} />
    <RootStack.Screen name="WorkSpotPicker" component={WorkSpotPickerScreen} />
  </>
);
