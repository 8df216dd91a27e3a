/** Holds the device key that encrypts the stored token. */
export interface KeyStoreService {
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
}
