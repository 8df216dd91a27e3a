import { create } from 'zustand';

import type { Account } from '@/api/accounts';

interface AccountState {
  token: string | null;
  account: Account | null;
  /** The account whose token the server refused, until someone signs in. */
  expiredAccount: Account | null;
}

export const useAccountStore = create<AccountState>()(() => ({
  token: null,
  account: null,
  expiredAccount: null,
}));

/** Stores the server's copy of the account, unless its user has signed out meanwhile. */
export function replaceAccount(account: Account): void {
  if (useAccountStore.getState().account?.id === account.id) useAccountStore.setState({ account });
}

export function expireSession(): void {
  useAccountStore.setState(({ account }) => ({
    token: null,
    account: null,
    expiredAccount: account,
  }));
}
