export type KeyStoreService = object;
