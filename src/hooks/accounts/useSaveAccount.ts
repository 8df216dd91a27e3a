import { useQueryClient } from '@tanstack/react-query';

import { accountKeys, updateAccount } from '@/api/accounts';
import type { Schemas } from '@/api/types';
import { replaceAccount } from '@/stores/accountStore';

/** Returns a function that saves changes to the account and stores the result. */
export function useSaveAccount(): (changes: Schemas['AccountUpdate']) => Promise<void> {
  const queryClient = useQueryClient();
  return async (changes) => {
    const account = await updateAccount(changes);
    // A refresh that began before the update would bring the old values back.
    await queryClient.cancelQueries({ queryKey: accountKeys.current });
    replaceAccount(account);
    // The name and the avatar appear in almost every list.
    if (changes.displayName !== undefined) void queryClient.invalidateQueries();
  };
}
