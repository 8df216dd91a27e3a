import { randomUUID } from 'expo-crypto';

import { useImageUpload } from '@/hooks/media/useImageUpload';
import { countCharacters } from '@/lib/text';
import { setDraft, useDraftStore } from '@/stores/draftStore';
import { addToOutbox, type OutboxMessage } from '@/stores/outboxStore';

import { useSendMessage } from './useOutbox';

const MAX_MESSAGE_LENGTH = 2000;

/** The text being typed, which is kept as a draft, and the actions that send. */
export function useComposer(threadId: string, senderId: string) {
  const draftKey = `chat:${threadId}`;
  const draft = useDraftStore((state) => state.draftsByUser[senderId]?.[draftKey]);
  const sendMessage = useSendMessage(threadId);
  const { pickImage } = useImageUpload('message');
  const text = typeof draft?.values === 'string' ? draft.values : '';
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function submitMessage(content: Pick<OutboxMessage, 'id' | 'text' | 'image'>): void {
    const message = { ...content, threadId, senderId, sentAt: new Date().toISOString() };
    addToOutbox(message);
    sendMessage(message);
  }

  return {
    text,
    isTooLong,
    maxLength: MAX_MESSAGE_LENGTH,
    canSendText: characterCount > 0 && !isTooLong,
    setText(values: string): void {
      setDraft(senderId, draftKey, values ? { id: draft?.id ?? randomUUID(), values } : undefined);
    },
    sendText(): void {
      if (!draft) return;
      submitMessage({ id: draft.id, text: text.trim(), image: null });
      setDraft(senderId, draftKey, undefined);
    },
    async pickAndSendImage(): Promise<void> {
      const image = await pickImage();
      if (image) submitMessage({ id: randomUUID(), text: null, image });
    },
  };
}
