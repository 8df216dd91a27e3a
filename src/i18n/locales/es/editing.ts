import type { Translated } from '../../types';
import type { editing as english } from '../en/editing';

export const editing: Translated<typeof english> = { errors: {} };
