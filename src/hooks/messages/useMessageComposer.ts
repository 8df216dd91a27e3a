import { randomUUID } from 'expo-crypto';

import { useTextDraft } from '@/hooks/forms/useTextDraft';
import { useImageUpload } from '@/hooks/media/useImageUpload';
import { addToOutbox, type OutboxMessage } from '@/stores/outboxStore';

import { useSendMessage } from './useOutbox';

const MAX_MESSAGE_LENGTH = 2000;

/** The text being typed, and the actions that move it or an image to the outbox. */
export function useMessageComposer(threadId: string, senderId: string) {
  const draft = useTextDraft(senderId, `chat:${threadId}`, MAX_MESSAGE_LENGTH);
  const sendMessage = useSendMessage(threadId);
  const { pickImage } = useImageUpload('message');

  function submitMessage(content: Pick<OutboxMessage, 'id' | 'text' | 'image'>): void {
    const message = { ...content, threadId, senderId, sentAt: new Date().toISOString() };
    addToOutbox(message);
    sendMessage(message);
  }

  function sendText(): void {
    if (!draft.id) return;
    submitMessage({ id: draft.id, text: draft.text.trim(), image: null });
    draft.deleteSentText(draft.id);
  }

  async function pickAndSendImage(): Promise<void> {
    const image = await pickImage();
    if (image) submitMessage({ id: randomUUID(), text: null, image });
  }

  return { draft, sendText, pickAndSendImage };
}
