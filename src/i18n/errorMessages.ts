import { ApiError } from '@/api/ApiError';

import { i18n } from './i18n';

export function translateErrorCode(code: string, fallbackCode = 'internal_error'): string {
  return i18n.t([code, fallbackCode], { ns: 'errors' });
}

/** Says what failed in the user's language. */
export function describeError(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error.code : 'internal_error');
}
