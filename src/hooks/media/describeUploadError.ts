import { ApiError } from '@/api/ApiError';
import { describeError } from '@/i18n/errorMessages';
import { i18n } from '@/i18n/i18n';

/** An upload that fails before its request does so because the file cannot be read. */
export function describeUploadError(error: unknown): string {
  return error instanceof ApiError ? describeError(error) : i18n.t('media.unreadableFile');
}
