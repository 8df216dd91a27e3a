import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyStoreService } from './types';

const ITEM_NAME = 'standpoint.deviceKey';
// Keeps the key out of backups, so a token that is restored to another device is unreadable.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeKeyStoreService: KeyStoreService = {
  readKey: () => getItemAsync(ITEM_NAME, OPTIONS),
  writeKey: (key) => setItemAsync(ITEM_NAME, key, OPTIONS),
};
