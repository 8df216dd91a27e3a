import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** For navigation from outside a component, such as after a 401 or an opened push. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
