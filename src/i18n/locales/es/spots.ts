import type { Translated } from '../../types';
import type { spots as english } from '../en/spots';

export const spots: Translated<typeof english> = { errors: {} };
