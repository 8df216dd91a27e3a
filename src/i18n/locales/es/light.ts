import type { Translated } from '../../types';
import type { light as english } from '../en/light';

export const light: Translated<typeof english> = { errors: {} };
