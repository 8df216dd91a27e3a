import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createComment, type Comment, type CommentTarget } from '@/api/comments';
import { useTextDraft } from '@/hooks/forms/useTextDraft';
import { describeError } from '@/i18n/errorMessages';

import { invalidateComments } from './invalidateComments';

const MAX_COMMENT_LENGTH = 1000;

interface ComposerOptions {
  userId: string;
  target: CommentTarget;
  parentId: string | undefined;
  onSent: (comment: Comment) => void;
}

/** The text of an unsent comment. It is stored on the device until the server has accepted it. */
export function useCommentComposer({ userId, target, parentId, onSent }: ComposerOptions) {
  const queryClient = useQueryClient();
  const draft = useTextDraft(userId, `comment:${target.targetId}`, MAX_COMMENT_LENGTH);

  const mutation = useMutation({
    mutationFn: createComment,
    onSuccess: async (comment) => {
      draft.deleteSentText(comment.id);
      await invalidateComments(queryClient, target);
    },
  });

  return {
    draft,
    isSending: mutation.isPending,
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
    sendComment: () =>
      mutation.mutate(
        { ...target, id: draft.id, body: draft.text, parentId },
        { onSuccess: onSent },
      ),
  };
}
