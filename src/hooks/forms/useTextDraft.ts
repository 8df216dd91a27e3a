import { randomUUID } from 'expo-crypto';

import { countCharacters } from '@/lib/text';
import { setDraft, useDraftStore } from '@/stores/draftStore';

/** The unsent text of a comment or a message, stored on the device as it is typed. */
export function useTextDraft(userId: string, formKey: string, maxLength: number) {
  const selectDraft = (state = useDraftStore.getState()) => state.draftsByUser[userId]?.[formKey];
  const draft = useDraftStore(selectDraft);
  const text = typeof draft?.values === 'string' ? draft.values : '';
  const characterCount = countCharacters(text);

  return {
    id: draft?.id,
    text,
    maxLength,
    isTooLong: characterCount > maxLength,
    isSendable: characterCount > 0 && characterCount <= maxLength,

    /** Each version of the text has its own id, so that only a retry repeats a request. */
    changeText(values: string): void {
      setDraft(userId, formKey, values ? { id: randomUUID(), values } : undefined);
    },

    /** Keeps text that was edited after the version `sentId` was sent. */
    deleteSentText(sentId: string): void {
      if (selectDraft()?.id === sentId) setDraft(userId, formKey, undefined);
    },
  };
}

export type TextDraft = ReturnType<typeof useTextDraft>;
