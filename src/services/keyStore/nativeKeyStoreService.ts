import type { KeyStoreService } from './types';

export const nativeKeyStoreService: KeyStoreService = {};
