import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/accountRoutes';
import type { CommunityRoutes } from './routes/communityRoutes';
import type { EditingRoutes } from './routes/editingRoutes';
import type { MapRoutes } from './routes/mapRoutes';
import type { MediaRoutes } from './routes/mediaRoutes';
import type { MessageRoutes } from './routes/messageRoutes';
import type { SocialRoutes } from './routes/socialRoutes';
import type { SpotRoutes } from './routes/spotRoutes';
import type { WorkRoutes } from './routes/workRoutes';

export type TabRoutes = {
  Discover: undefined;
  Map: undefined;
  Community: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CommunityRoutes &
  EditingRoutes &
  MapRoutes &
  MediaRoutes &
  MessageRoutes &
  SocialRoutes &
  SpotRoutes &
  WorkRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
