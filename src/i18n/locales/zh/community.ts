import type { Translated } from '../../types';
import type { community as english } from '../en/community';

export const community: Translated<typeof english> = { errors: {} };
