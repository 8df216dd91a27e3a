import { selectionAsync } from 'expo-haptics';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { ItemPreview } from '@/lib/collections/items';

import { ItemCover } from './ItemCover';

const ROW_HEIGHT = 64;
// Below the scroll view's threshold, so that a drag on the handle wins over scrolling.
const DRAG_THRESHOLD = 4;

/** The row that is being dragged, and its position in rows. */
export type RowDrag = { fromIndex: number; position: number } | null;

interface SortableItemRowProps {
  item: ItemPreview;
  index: number;
  itemCount: number;
  drag: SharedValue<RowDrag>;
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpenMoveMenu: () => void;
  onRemove: () => void;
}

/** Dragging the handle reorders the row. Tapping it offers the same moves without a gesture. */
export function SortableItemRow({
  item,
  index,
  itemCount,
  drag,
  onMove,
  onOpenMoveMenu,
  onRemove,
}: SortableItemRowProps) {
  const { t } = useTranslation();

  function dropRow(toIndex: number): void {
    void selectionAsync();
    onMove(index, toIndex);
    drag.set(null);
  }

  const pan = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      const position = clamp(index + translationY / ROW_HEIGHT, 0, itemCount - 1);
      drag.set({ fromIndex: index, position });
    })
    .onEnd((_, isSuccess) => {
      const position = isSuccess ? (drag.get()?.position ?? index) : index;
      scheduleOnRN(dropRow, Math.round(position));
    });

  const dragStyle = useAnimatedStyle(() => {
    const { fromIndex, position } = drag.get() ?? { fromIndex: -1, position: -1 };
    const toIndex = Math.round(position);
    let rowOffset = 0;
    if (index === fromIndex) rowOffset = position - index;
    else if (fromIndex < index && index <= toIndex) rowOffset = -1;
    else if (toIndex <= index && index < fromIndex) rowOffset = 1;
    return {
      zIndex: index === fromIndex ? 1 : 0,
      transform: [{ translateY: rowOffset * ROW_HEIGHT }],
    };
  });

  return (
    <Animated.View style={[{ height: ROW_HEIGHT }, dragStyle]}>
      <View className="-mx-3 flex-1 flex-row items-center bg-background">
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <IconButton
              icon={GripVertical}
              label={t('social.form.move', { title: item.title })}
              variant="plain"
              onPress={onOpenMoveMenu}
            />
          </View>
        </GestureDetector>
        <View className="h-[52px] w-[52px] overflow-hidden rounded-thumbnail bg-surfaceRaised">
          <ItemCover
            itemId={item.id}
            cover={item.cover}
            spotType={item.spotType}
            size="thumbnail"
          />
        </View>
        <View className="flex-1 pl-3">
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {item.title}
          </Text>
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {item.caption}
          </Text>
        </View>
        <IconButton
          icon={X}
          label={t('social.form.remove', { title: item.title })}
          variant="plain"
          onPress={onRemove}
        />
      </View>
    </Animated.View>
  );
}
