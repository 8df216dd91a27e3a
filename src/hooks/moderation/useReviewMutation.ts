import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateContent } from '@/api/contentCache';
import {
  createReportGroupListQuery,
  reviewReports,
  type ReportTarget,
  type ReviewAction,
} from '@/api/moderation';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { showToast } from '@/stores/feedbackStore';

interface Review {
  target: ReportTarget;
  action: ReviewAction;
}

export function useReviewMutation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ target, action }: Review) => reviewReports(target, action),
    onSuccess: (_, { action }) => {
      invalidateContent(queryClient);
      showToast(t(`community.moderation.outcomes.${action}`));
    },
    onError: showFailureToast,
    // After a refusal too, which means that another moderator has reviewed the reports.
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: createReportGroupListQuery().queryKey }),
  });
}
