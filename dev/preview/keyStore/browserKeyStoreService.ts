import type { KeyStoreService } from '@/services/keyStore/types';

const ITEM_NAME = 'preview.deviceKey';

export const browserKeyStoreService: KeyStoreService = {
  readKey: async () => localStorage.getItem(ITEM_NAME),
  writeKey: async (key) => localStorage.setItem(ITEM_NAME, key),
};
