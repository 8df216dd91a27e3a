import { WorkDetailScreen } from '@/screens/works/WorkDetailScreen';
import { WorkFormScreen } from '@/screens/works/WorkFormScreen';

import { RootStack } from '../RootStack';

export type WorkRoutes = {
  WorkDetail: { workId: string };
  WorkForm: { spotId?: string; workId?: string } | undefined;
};

export const workPaths = {
  WorkDetail: 'works/:workId',
};

export const workScreens = (
  <>
    <RootStack.Screen name="WorkDetail" component={WorkDetailScreen} />
    <RootStack.Screen name="WorkForm" component={WorkFormScreen} />
  </>
);
