import type { Schemas } from '@/api/types';

export const MAX_ITEM_COUNT = 200;

/** What the form shows of a spot or a work. It is stored in the draft. */
export interface ItemPreview {
  id: string;
  title: string;
  caption: string;
  cover: Schemas['MediaDetail'] | null;
  spotType: Schemas['SpotType'] | null;
}

/**
 * Applies to `draftIds` what was added and removed elsewhere since the draft began at `baseIds`, so
 * that saving an old draft does not undo those changes.
 */
export function mergeItemIds(
  draftIds: string[],
  baseIds: string[],
  currentIds: string[],
): string[] {
  const keptIds = draftIds.filter((id) => currentIds.includes(id) || !baseIds.includes(id));
  const addedIds = currentIds.filter((id) => !baseIds.includes(id) && !draftIds.includes(id));
  return [...keptIds, ...addedIds];
}
