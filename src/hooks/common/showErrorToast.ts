import { describeError } from '@/i18n/errorMessages';
import { showToast } from '@/stores/feedbackStore';

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}
