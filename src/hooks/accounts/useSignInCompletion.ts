import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Schemas } from '@/api/types';
import { useAccountStore } from '@/stores/accountStore';
import { notifySignInListeners } from '@/stores/signInStore';

/** Starts the session, and resumes or cancels the waiting actions when the screen closes. */
export function useSignInCompletion() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const hasUserChangedRef = useRef(false);

  useEffect(
    () => () => {
      const { account, expiredAccount } = useAccountStore.getState();
      // The cache outlives an expiry only for as long as this screen covers it.
      if (expiredAccount) void queryClient.resetQueries();
      notifySignInListeners(account !== null && !hasUserChangedRef.current);
    },
    [queryClient],
  );

  async function startSession({ token, user }: Schemas['SignInResult']): Promise<void> {
    const { account, expiredAccount } = useAccountStore.getState();
    const previousAccount = account ?? expiredAccount;
    useAccountStore.setState({ token, account: user, expiredAccount: null });
    if (previousAccount && previousAccount.id !== user.id) {
      hasUserChangedRef.current = true;
      // The screens under this one can hold the previous user's drafts and messages.
      navigation.dispatch(({ routes, ...state }) => {
        const keptRoutes = routes.filter(({ name }) => name === 'Tabs' || name === 'SignIn');
        return CommonActions.reset({ ...state, routes: keptRoutes, index: keptRoutes.length - 1 });
      });
      await queryClient.resetQueries();
    } else {
      // A reset would unmount the content whose action is waiting.
      await queryClient.invalidateQueries();
    }
  }

  function closeSignIn(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return { startSession, closeSignIn };
}
