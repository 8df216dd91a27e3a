import type { Translated } from '../../types';
import type { media as english } from '../en/media';

export const media: Translated<typeof english> = { errors: {} };
