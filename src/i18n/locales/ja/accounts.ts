import type { Translated } from '../../types';
import type { accounts as english } from '../en/accounts';

export const accounts: Translated<typeof english> = { errors: {} };
