import type { Translated } from '../../types';
import type { discover as english } from '../en/discover';

export const discover: Translated<typeof english> = { errors: {} };
