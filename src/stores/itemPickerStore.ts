import { create } from 'zustand';

import type { ItemPreview } from '@/lib/collections/items';

interface ItemPickerState {
  initialItems: ItemPreview[];
  onChange: (items: ItemPreview[]) => void;
}

/** Connects the collection form to the item picker, because route params cannot hold a callback. */
export const useItemPickerStore = create<ItemPickerState>()(() => ({
  initialItems: [],
  onChange: () => undefined,
}));
