import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '@/config/environment';

import { accountPaths } from './routes/accountRoutes';
import { communityPaths } from './routes/communityRoutes';
import { editingPaths } from './routes/editingRoutes';
import { messagePaths } from './routes/messageRoutes';
import { socialPaths } from './routes/socialRoutes';
import { spotPaths } from './routes/spotRoutes';
import { workPaths } from './routes/workRoutes';
import type { RootRoutes } from './types';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Keeps the tabs under a screen that a link opened, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Discover: '', Map: 'map', Community: 'community', Profile: 'profile' } },
      ...accountPaths,
      ...communityPaths,
      ...editingPaths,
      ...messagePaths,
      ...socialPaths,
      ...spotPaths,
      ...workPaths,
    },
  },
};
