import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { accountKeys, fetchAccount } from '@/api/accounts';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { createTaskQueue } from '@/lib/media/taskQueue';
import { useServices } from '@/services/services';
import { replaceAccount, useAccountStore } from '@/stores/accountStore';
import { readStoredSession, writeStoredSession } from '@/stores/sessionStorage';

import { installAuthInterceptors } from './authInterceptors';

// One at a time, so that a slow encryption cannot store a token after its sign-out.
const enqueueWrite = createTaskQueue(1);

/** Loads the stored session and returns true, then keeps it in step with the store and the server. */
export function useRestoredAccount(): boolean {
  const { keyStore } = useServices();
  const [isRestored, setIsRestored] = useState(false);
  const isSignedIn = useAccountStore((state) => state.token !== null);

  useEffect(installAuthInterceptors, []);

  useEffect(() => {
    void readStoredSession(keyStore).then((session) => {
      if (session) useAccountStore.setState(session);
      setIsRestored(true);
    });
    return useAccountStore.subscribe(({ token, account }) => {
      const session = token && account ? { token, account } : null;
      enqueueWrite(() => writeStoredSession(keyStore, session)).catch(showFailureToast);
    });
  }, [keyStore]);

  // The operator, or another device, can change the account at any time.
  useQuery({
    queryKey: accountKeys.current,
    queryFn: async ({ signal }) => {
      replaceAccount(await fetchAccount(signal));
      return null;
    },
    enabled: isRestored && isSignedIn,
    notifyOnChangeProps: [],
  });

  return isRestored;
}
