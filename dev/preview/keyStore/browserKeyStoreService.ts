import type { KeyStoreService } from '@/services/keyStore/types';

export const browserKeyStoreService: KeyStoreService = {};
