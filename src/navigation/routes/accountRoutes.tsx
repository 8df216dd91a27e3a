import { SettingsScreen } from '@/screens/accounts/SettingsScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { UserProfileScreen } from '@/screens/accounts/UserProfileScreen';

import { RootStack } from '../RootStack';

export type AccountRoutes = {
  SignIn: undefined;
  UserProfile: { userId: string };
  Settings: undefined;
};

export const accountPaths = {
  UserProfile: 'users/:userId',
  Settings: 'settings',
};

export const accountScreens = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="UserProfile" component={UserProfileScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </>
);
