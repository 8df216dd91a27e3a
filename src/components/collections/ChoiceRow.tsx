import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ChoiceRowProps {
  title: string;
  caption?: string;
  /** Fills the square at the start of the row. */
  image: ReactNode;
  /** Makes the row a checkbox. Without it, the row is a button. */
  isChecked?: boolean;
  onPress: () => void;
}

/** A row of the collection picker or the item picker. */
export function ChoiceRow({ title, caption, image, isChecked, onPress }: ChoiceRowProps) {
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      className="flex-row items-center gap-3 py-1.5"
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
    >
      <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-thumbnail bg-surfaceRaised">
        {image}
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {caption && (
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {isCheckbox && (
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full border-[1.5px]',
            isChecked ? 'border-accent bg-accent' : 'border-inputBorder',
          )}
        >
          {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
        </View>
      )}
    </Touchable>
  );
}
