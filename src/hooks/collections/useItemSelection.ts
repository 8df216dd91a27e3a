import { useState } from 'react';

import { translateErrorCode } from '@/i18n/errorMessages';
import { MAX_ITEM_COUNT, type ItemPreview } from '@/lib/collections/items';
import { showToast } from '@/stores/feedbackStore';
import { useItemPickerStore } from '@/stores/itemPickerStore';

/** The item picker's selection. Each change reaches the form at once, so Back loses nothing. */
export function useItemSelection() {
  const { initialItems, onChange } = useItemPickerStore();
  const [selectedItems, setSelectedItems] = useState(initialItems);

  function toggleItem(item: ItemPreview): void {
    const otherItems = selectedItems.filter(({ id }) => id !== item.id);
    const items = otherItems.length < selectedItems.length ? otherItems : [...otherItems, item];
    if (items.length > MAX_ITEM_COUNT) {
      showToast(translateErrorCode('collection_full'));
      return;
    }
    setSelectedItems(items);
    onChange(items);
  }

  return { selectedItems, toggleItem };
}
