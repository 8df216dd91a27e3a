import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createMessageListQuery } from '@/api/messages';
import { markThreadRead } from '@/api/messageSocket';
import type { Schemas } from '@/api/types';
import { useAccount } from '@/hooks/accounts/useAccount';
import { buildChatRows } from '@/lib/messages/chatRows';
import { removeFromOutbox } from '@/stores/outboxStore';

import { refreshThreads } from './inboxCache';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useUnsentMessages, type UnsentMessage } from './useOutbox';

type StoredMessage = Schemas['MessageDetail'] & { status: 'received' | 'sent' | 'read' };
export type ChatMessage = StoredMessage | UnsentMessage;

/** The rows of a chat, newest first. Showing the peer's messages marks them read. */
export function useChatMessages(thread: Schemas['ThreadDetail']) {
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id;
  const query = useInfiniteQuery(createMessageListQuery(thread.id));
  const outboxMessages = useUnsentMessages(thread.id);
  const isVisible = useIsScreenVisible();
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) => markThreadRead(thread.id, sequence),
    onSuccess: () => refreshThreads(queryClient),
  });

  function addStatus(message: Schemas['MessageDetail']): StoredMessage {
    if (message.senderId !== accountId) return { ...message, status: 'received' };
    const isRead = message.sequence <= thread.peerLastReadSequence;
    return { ...message, status: isRead ? 'read' : 'sent' };
  }

  const storedMessages = query.data?.pages.flatMap((page) => page.items.map(addStatus)) ?? [];
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const unsentMessages = outboxMessages.filter(({ id }) => !storedIds.has(id)).reverse();

  // A message that is both stored and in the outbox lost only its acknowledgement.
  const deliveredId = outboxMessages.find(({ id }) => storedIds.has(id))?.id;
  useEffect(() => {
    if (deliveredId) removeFromOutbox(deliveredId);
  }, [deliveredId]);

  const receivedSequence =
    storedMessages.find(({ status }) => status === 'received')?.sequence ?? 0;
  const hasUnread = receivedSequence > thread.lastReadSequence;
  // `dataUpdatedAt` repeats a failed request after the next fetch.
  useEffect(() => {
    if (isVisible && hasUnread) markRead(receivedSequence);
  }, [isVisible, hasUnread, receivedSequence, markRead, query.dataUpdatedAt]);

  const rows = buildChatRows<ChatMessage>(
    [...unsentMessages, ...storedMessages],
    query.hasNextPage,
  );
  return { query, rows };
}
