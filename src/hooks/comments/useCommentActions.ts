import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteComment, type Comment } from '@/api/comments';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/accounts/useAccount';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { requestConfirmation } from '@/stores/feedbackStore';

import { invalidateComments } from './invalidateComments';

/** Delete for the comment's author, and Report for everyone else. */
export function useCommentActions(comment: Comment): MenuAction[] {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOwn = useAccount()?.id === comment.author.id;
  const reportActions = useReportActions({
    type: 'comment',
    id: comment.id,
    authorId: comment.author.id,
  });
  const deletion = useMutation({
    mutationFn: ({ id }: Comment) => deleteComment(id),
    onError: showFailureToast,
    onSettled: () => invalidateComments(queryClient, comment),
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('social.comments.deleteTitle'),
      message: t(
        comment.replyCount > 0
          ? 'social.comments.deleteWithRepliesMessage'
          : 'social.comments.deleteMessage',
      ),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(comment),
    });
  }

  if (!isOwn) return reportActions;
  return [
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
}
