import type { Schemas } from '@/api/types';

export const THREAD_ID = 'thread-1';
const PEER = { id: 'peer-1', displayName: 'Mika K.', avatarUrl: null };

export function createThread(
  overrides: Partial<Schemas['ThreadDetail']> = {},
): Schemas['ThreadDetail'] {
  return {
    id: THREAD_ID,
    memberIds: [PEER.id],
    peer: PEER,
    canSend: true,
    lastMessageAt: new Date().toISOString(),
    lastText: 'Hello',
    lastSenderId: PEER.id,
    lastReadSequence: 0,
    peerLastReadSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

export function createMessage(
  sequence: number,
  overrides: Partial<Schemas['MessageDetail']> = {},
): Schemas['MessageDetail'] {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    senderId: PEER.id,
    text: `Message ${sequence}`,
    imageUrl: null,
    image: null,
    sentAt: new Date().toISOString(),
    readBy: [PEER.id],
    ...overrides,
  };
}

export function createNotification(
  overrides: Partial<Schemas['NotificationDetail']> = {},
): Schemas['NotificationDetail'] {
  return {
    id: 'notification-1',
    userId: 'user-1',
    kind: 'like',
    code: 'work_liked',
    params: {},
    actorId: PEER.id,
    actor: PEER,
    targetType: 'work',
    targetId: 'target-1',
    targetTitle: 'Dawn',
    thumbnailUrl: null,
    commentExcerpt: null,
    read: false,
    createdAt: '2026-06-21T12:00:00Z',
    ...overrides,
  };
}
