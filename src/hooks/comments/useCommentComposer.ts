import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { createComment, type Comment, type CommentTarget } from '@/api/comments';
import { describeError } from '@/i18n/errorMessages';
import { countCharacters } from '@/lib/text';
import { setDraft, useDraftStore } from '@/stores/draftStore';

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
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const formKey = `comment:${target.targetId}`;
  const getDraft = (state = useDraftStore.getState()) => state.draftsByUser[userId]?.[formKey];
  const draft = useDraftStore(getDraft);
  const text = typeof draft?.values === 'string' ? draft.values : '';
  const isTooLong = countCharacters(text) > MAX_COMMENT_LENGTH;

  const mutation = useMutation({
    mutationFn: createComment,
    onSuccess: async (comment) => {
      // Text that was edited while the request ran has a new id, and stays in the field.
      if (getDraft()?.id === comment.id) setDraft(userId, formKey, undefined);
      await invalidateComments(queryClient, target);
    },
  });

  return {
    text,
    isTooLong,
    canSend: text.trim() !== '' && !isTooLong && !mutation.isPending,
    errorMessage: isTooLong
      ? t('common.form.tooLong', { limit: MAX_COMMENT_LENGTH })
      : mutation.error && describeError(mutation.error),
    /** Each version of the text has its own id, so that only a retry repeats a request. */
    changeText: (values: string) =>
      setDraft(userId, formKey, values ? { id: randomUUID(), values } : undefined),
    sendComment: () =>
      mutation.mutate({ ...target, id: draft?.id, body: text, parentId }, { onSuccess: onSent }),
  };
}
