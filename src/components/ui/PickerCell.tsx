import { clsx } from 'clsx';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface PickerCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isOutlined?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One day, hour or minute in a row of equal cells. */
export function PickerCell({ text, label, isSelected, isOutlined, ...props }: PickerCellProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={clsx('h-11 flex-1 items-center justify-center', props.disabled && 'opacity-30')}
      {...props}
    >
      <View
        // Android drops the radius of a flattened view that gains a background.
        collapsable={false}
        className={clsx(
          'h-10 w-10 items-center justify-center rounded-full',
          isSelected && 'bg-accent',
          isOutlined && 'border border-accent',
        )}
      >
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
