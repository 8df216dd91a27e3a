import type { Translated } from '../../types';
import type { social as english } from '../en/social';

export const social: Translated<typeof english> = { errors: {} };
