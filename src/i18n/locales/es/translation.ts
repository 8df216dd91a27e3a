import type { Translated } from '../../types';
import type { translation as english } from '../en/translation';

export const translation: Translated<typeof english> = { errors: {} };
