import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';

export interface Draft {
  /** The id that the published resource gets, so that a repeated publish creates it once. */
  id: string;
  values: unknown;
}

interface DraftState {
  draftsByUser: Record<string, Record<string, Draft | undefined> | undefined>;
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ draftsByUser: {} }), createPersistOptions('drafts')),
);

/** Stores `draft` under `formKey`, or removes the stored one when `draft` is undefined. */
export function setDraft(userId: string, formKey: string, draft: Draft | undefined): void {
  useDraftStore.setState(({ draftsByUser }) => ({
    draftsByUser: { ...draftsByUser, [userId]: { ...draftsByUser[userId], [formKey]: draft } },
  }));
}
