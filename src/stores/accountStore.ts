import { create } from 'zustand';

import type { Schemas } from '@/api/types';

interface AccountState {
  token: string | null;
  account: Schemas['Account'] | null;
}

export const useAccountStore = create<AccountState>()(() => ({ token: null, account: null }));
