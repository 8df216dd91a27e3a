import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateContent } from '@/api/contentCache';
import { revertRevision } from '@/api/spotEditing';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { requestConfirmation } from '@/stores/feedbackStore';

/** Returns a function that reverts a revision of the spot, after confirmation. */
export function useRevertRevision(spotId: string): (number: number) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (number: number) => revertRevision(spotId, number),
    onSuccess: () => invalidateContent(queryClient),
    onError: showFailureToast,
  });
  return (number) =>
    requestConfirmation({
      title: t('editing.history.revertTitle'),
      message: t('editing.history.revertMessage'),
      confirmLabel: t('editing.history.revert'),
      onConfirm: () => mutate(number),
    });
}
