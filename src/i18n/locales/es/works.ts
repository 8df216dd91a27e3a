import type { Translated } from '../../types';
import type { works as english } from '../en/works';

export const works: Translated<typeof english> = { errors: {} };
