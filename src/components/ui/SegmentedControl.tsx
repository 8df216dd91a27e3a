import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { SlidingPill } from './SlidingPill';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View className="h-11 rounded-full border border-border bg-surface p-[3px]">
      <View role="tablist" className="flex-1 flex-row">
        <SlidingPill
          slotCount={segments.length}
          slotIndex={segments.findIndex((segment) => segment.value === value)}
          color={colors.surfaceRaised}
        />
        {segments.map((segment) => (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={segment.value === value}
            className="-my-1 flex-1 items-center justify-center"
            onPress={() => onChange(segment.value)}
          >
            <Text
              variant={segments.length > 3 ? 'badge' : 'secondaryStrong'}
              color={segment.value === value ? 'text' : 'textMuted'}
              className={segments.length > 3 ? 'tracking-[-0.4px]' : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {segment.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
