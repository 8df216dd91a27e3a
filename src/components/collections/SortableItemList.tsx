import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ActionSheet, type MenuAction } from '@/components/ui/ActionSheet';
import { type ItemPreview } from '@/lib/collections/items';
import { moveItem } from '@/lib/moveItem';

import { SortableItemRow, type RowDrag } from './SortableItemRow';

interface SortableItemListProps {
  items: ItemPreview[];
  onChange: (items: ItemPreview[]) => void;
}

export function SortableItemList({ items, onChange }: SortableItemListProps) {
  const { t } = useTranslation();
  const drag = useSharedValue<RowDrag>(null);
  const [menuItem, setMenuItem] = useState<ItemPreview | null>(null);

  function moveRow(fromIndex: number, toIndex: number): void {
    onChange(moveItem(items, fromIndex, toIndex));
  }

  function listMoveActions(index: number): MenuAction[] {
    const moves = [
      { label: t('social.form.moveToTop'), icon: ArrowUpToLine, toIndex: 0 },
      { label: t('social.form.moveUp'), icon: ArrowUp, toIndex: index - 1 },
      { label: t('social.form.moveDown'), icon: ArrowDown, toIndex: index + 1 },
      { label: t('social.form.moveToBottom'), icon: ArrowDownToLine, toIndex: items.length - 1 },
    ];
    return moves
      .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < items.length)
      .map(({ toIndex, ...action }) => ({ ...action, onPress: () => moveRow(index, toIndex) }));
  }

  return (
    <View>
      {items.map((item, index) => (
        <SortableItemRow
          key={item.id}
          item={item}
          index={index}
          itemCount={items.length}
          drag={drag}
          onMove={moveRow}
          onOpenMoveMenu={() => setMenuItem(items.length > 1 ? item : null)}
          onRemove={() => onChange(items.filter(({ id }) => id !== item.id))}
        />
      ))}
      {menuItem && (
        <ActionSheet
          title={menuItem.title}
          actions={listMoveActions(items.findIndex(({ id }) => id === menuItem.id))}
          onClose={() => setMenuItem(null)}
        />
      )}
    </View>
  );
}
