import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { revertRevision } from '@/api/spotEditing';
import { describeError } from '@/i18n/errorMessages';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { useInvalidateSpots } from './useInvalidateSpots';

/** Returns a function that reverts a revision of the spot, after confirmation. */
export function useRevertRevision(spotId: string): (number: number) => void {
  const { t } = useTranslation();
  const invalidateSpots = useInvalidateSpots();
  const { mutate } = useMutation({
    mutationFn: (number: number) => revertRevision(spotId, number),
    onSuccess: invalidateSpots,
    onError: (error) => showToast(describeError(error)),
  });
  return (number) =>
    requestConfirmation({
      title: t('editing.history.revertTitle'),
      message: t('editing.history.revertMessage'),
      confirmLabel: t('editing.history.revert'),
      onConfirm: () => mutate(number),
    });
}
