/** The token and the account in AsyncStorage, encrypted with AES-GCM under a device key. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import type { Account } from '@/api/accounts';
import type { KeyStoreService } from '@/services/keyStore/types';

const STORAGE_KEY = 'standpoint.session';

interface StoredSession {
  token: string;
  account: Account;
}

async function getOrCreateDeviceKey(keyStore: KeyStoreService): Promise<AESEncryptionKey> {
  const storedKey = await keyStore.readKey();
  if (storedKey !== null) return AESEncryptionKey.import(storedKey, 'hex');
  const key = await AESEncryptionKey.generate();
  await keyStore.writeKey(await key.encoded('hex'));
  return key;
}

export async function writeStoredSession(
  keyStore: KeyStoreService,
  session: StoredSession | null,
): Promise<void> {
  if (session === null) return AsyncStorage.removeItem(STORAGE_KEY);
  const plaintext = new TextEncoder().encode(JSON.stringify(session));
  const sealedData = await aesEncryptAsync(plaintext, await getOrCreateDeviceKey(keyStore));
  await AsyncStorage.setItem(STORAGE_KEY, await sealedData.combined('base64'));
}

/** Null when nothing is stored, or when it does not decrypt, as after a restore from a backup. */
export async function readStoredSession(keyStore: KeyStoreService): Promise<StoredSession | null> {
  try {
    const base64 = await AsyncStorage.getItem(STORAGE_KEY);
    if (base64 === null) return null;
    // `fromCombined` rejects a string on Android, although its type accepts one.
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const key = await getOrCreateDeviceKey(keyStore);
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
    return JSON.parse(new TextDecoder().decode(plaintext));
  } catch {
    return null;
  }
}
