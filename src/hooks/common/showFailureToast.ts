import { describeError } from '@/i18n/errorMessages';
import { showToast } from '@/stores/feedbackStore';

export function showFailureToast(error: unknown): void {
  showToast(describeError(error));
}
