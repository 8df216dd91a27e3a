import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** The icon's colour in the dark theme. The light theme lacks the contrast for it. */
  iconTint?: string;
  trailingIcon?: LucideIcon;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  iconTint,
  trailingIcon,
  isSelected,
  accessibilityLabel = label,
  onPress,
}: ChipProps) {
  const { isDark } = useTheme();
  const iconColor = isSelected ? 'onAccent' : 'textMuted';
  const tint = isDark && !isSelected ? iconTint : undefined;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      className="h-11 max-w-full justify-center"
      onPress={onPress}
    >
      <View
        className={clsx(
          'h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-accent bg-accent' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={15} color={iconColor} tint={tint} />}
        <Text
          variant="secondaryStrong"
          color={isSelected ? 'onAccent' : 'text'}
          className="shrink"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={iconColor} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips that runs to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
