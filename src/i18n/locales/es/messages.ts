import type { Translated } from '../../types';
import type { messages as english } from '../en/messages';

export const messages: Translated<typeof english> = { errors: {} };
