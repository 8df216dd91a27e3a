import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { hasErrorCode, NETWORK_ERROR_CODE } from '@/api/ApiError';
import { sendMessage } from '@/api/messageSocket';
import { useAccount } from '@/hooks/accounts/useAccount';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { usePublishWithMedia } from '@/hooks/media/usePublishWithMedia';
import { removeFromOutbox, useOutboxStore, type OutboxMessage } from '@/stores/outboxStore';

import { insertMessage, refreshThreads } from './inboxCache';

const SEND_MUTATION_KEY = ['sendMessage'];

export type UnsentMessage = OutboxMessage & { status: 'sending' | 'failed' };

/** The user's unacknowledged messages, oldest first. Those from before a restart are `failed`. */
export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const accountId = useAccount()?.id;
  const messages = useOutboxStore(
    useShallow((state) =>
      state.messages.filter((item) => item.threadId === threadId && item.senderId === accountId),
    ),
  );
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: (mutation) => (mutation.state.variables as OutboxMessage).id,
  });
  return messages.map((message) => ({
    ...message,
    status: sendingIds.includes(message.id) ? 'sending' : 'failed',
  }));
}

/** Returns a function that sends a message of the outbox, and removes it there once stored. */
export function useSendMessage(threadId: string): (message: OutboxMessage) => void {
  const queryClient = useQueryClient();
  const publishWithMedia = usePublishWithMedia('message');
  const { mutate } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    // Mutations of one scope run serially, so a text cannot overtake an uploading image.
    scope: { id: threadId },
    mutationFn: ({ id, text, image }: OutboxMessage) =>
      publishWithMedia(image ? [image] : [], ([imageId]) =>
        sendMessage(threadId, { id, text, imageId }),
      ),
    async onSuccess(message) {
      await insertMessage(queryClient, message);
      removeFromOutbox(message.id);
    },
    onError(error) {
      if (hasErrorCode(error, NETWORK_ERROR_CODE)) return;
      showFailureToast(error);
      refreshThreads(queryClient);
    },
  });
  return mutate;
}
