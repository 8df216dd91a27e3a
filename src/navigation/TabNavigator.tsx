import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingTabBar } from '@/components/app/FloatingTabBar';
import { ProfileScreen } from '@/screens/accounts/ProfileScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { DiscoverScreen } from '@/screens/spots/DiscoverScreen';

import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Community" component={CommunityScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
