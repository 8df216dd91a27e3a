import type { ComponentType } from 'react';

import type { Account } from '@/api/accounts';
import { AccountGate } from '@/components/accounts/AccountGate';
import { BlockedUsersScreen } from '@/screens/accounts/BlockedUsersScreen';
import { ChangeEmailScreen } from '@/screens/accounts/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/screens/accounts/ChangePasswordScreen';
import { CreditsScreen } from '@/screens/accounts/CreditsScreen';
import { DeleteAccountScreen } from '@/screens/accounts/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/accounts/EditProfileScreen';
import { SettingsScreen } from '@/screens/accounts/SettingsScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { UserProfileScreen } from '@/screens/accounts/UserProfileScreen';

import { RootStack } from '../RootStack';

export type AccountRoutes = {
  SignIn: undefined;
  UserProfile: { userId: string };
  EditProfile: undefined;
  Settings: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  BlockedUsers: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export const accountPaths = {
  SignIn: 'sign-in',
  UserProfile: 'users/:userId',
  EditProfile: 'profile/edit',
  Settings: 'settings',
  ChangeEmail: 'settings/email',
  ChangePassword: 'settings/password',
  BlockedUsers: 'settings/blocked',
  Credits: 'settings/credits',
  DeleteAccount: 'settings/delete-account',
};

function createAccountScreen(
  name: keyof AccountRoutes,
  Content: ComponentType<{ account: Account }>,
) {
  return (
    <RootStack.Screen name={name}>
      {() => <AccountGate>{(account) => <Content account={account} />}</AccountGate>}
    </RootStack.Screen>
  );
}

export const accountScreens = (
  <>
    <RootStack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="UserProfile" component={UserProfileScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Credits" component={CreditsScreen} />
    {createAccountScreen('EditProfile', EditProfileScreen)}
    {createAccountScreen('ChangeEmail', ChangeEmailScreen)}
    {createAccountScreen('ChangePassword', ChangePasswordScreen)}
    {createAccountScreen('BlockedUsers', BlockedUsersScreen)}
    {createAccountScreen('DeleteAccount', DeleteAccountScreen)}
  </>
);
