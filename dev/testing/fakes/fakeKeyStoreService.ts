import type { KeyStoreService } from '@/services/keyStore/types';

export function createFakeKeyStoreService() {
  return {} satisfies KeyStoreService;
}
