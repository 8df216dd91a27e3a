import { useEffect } from 'react';

import { useAccount } from '@/hooks/accounts/useAccount';
import { navigationRef } from '@/navigation/RootStack';
import { useServices } from '@/services/services';

/** Shows the thread of an opened push, and withdraws all pushes at sign-out. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const isSignedIn = useAccount() !== null;

  useEffect(() => push.onOpen((threadId) => navigationRef.navigate('Chat', { threadId })), [push]);

  useEffect(() => {
    if (!isSignedIn) void push.dismissAll();
  }, [isSignedIn, push]);
}
