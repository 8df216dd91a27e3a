import { useAccountStore } from '@/stores/accountStore';

/** The signed-in user, or null for a visitor. */
export function useAccount() {
  return useAccountStore((state) => state.account);
}
