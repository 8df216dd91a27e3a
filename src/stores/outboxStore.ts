import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DraftMedia } from '@/lib/media/draftMedia';

import { createPersistOptions } from './deviceStorage';

/** A message that the server has not acknowledged. A resend keeps its `id`. */
export interface OutboxMessage {
  id: string;
  threadId: string;
  senderId: string;
  text: string | null;
  image: DraftMedia | null;
  sentAt: string;
}

interface OutboxState {
  messages: OutboxMessage[];
}

export const useOutboxStore = create<OutboxState>()(
  persist((): OutboxState => ({ messages: [] }), createPersistOptions('outbox')),
);

export function addToOutbox(message: OutboxMessage): void {
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function removeFromOutbox(messageId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}

export function clearOutbox(senderId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.senderId !== senderId),
  }));
}
