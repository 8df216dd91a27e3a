import type { KeyStoreService } from '@/services/keyStore/types';

export function createFakeKeyStoreService(): KeyStoreService {
  let storedKey: string | null = null;
  return {
    readKey: async () => storedKey,
    writeKey: async (key) => {
      storedKey = key;
    },
  };
}
