import { useMutation, useMutationState } from '@tanstack/react-query';

import type { Account } from '@/api/accounts';
import { showFailureToast } from '@/hooks/common/showFailureToast';

import { useSaveAccount } from './useSaveAccount';

type Preferences = Account['notifyPrefs'];

const MUTATION_ID = 'notificationPreferences';

/** The saved preferences with the pending changes applied, so a failed change reverts itself. */
export function useNotificationPreferences(account: Account) {
  const saveAccount = useSaveAccount();
  const { mutate } = useMutation({
    mutationKey: [MUTATION_ID],
    // Rapid changes reach the server in order.
    scope: { id: MUTATION_ID },
    mutationFn: (notifyPrefs: Partial<Preferences>) => saveAccount({ notifyPrefs }),
    onError: showFailureToast,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const preferences: Preferences = Object.assign({}, account.notifyPrefs, ...pendingChanges);
  return { preferences, changePreferences: mutate };
}
