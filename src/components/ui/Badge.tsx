import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';

const VARIANTS = {
  photo: { className: 'bg-photoPill', color: 'onPhoto' },
  accent: { className: 'bg-accentSoft', color: 'accentText' },
  neutral: { className: 'bg-surfaceRaised', color: 'textMuted' },
  info: { className: 'bg-surfaceRaised', color: 'blueHour' },
  success: { className: 'bg-surfaceRaised', color: 'success' },
  danger: { className: 'bg-surfaceRaised', color: 'danger' },
} as const;

export type BadgeVariant = keyof typeof VARIANTS;

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  iconTint?: string;
  variant?: BadgeVariant;
}

export function Badge({ label, icon, iconTint, variant = 'neutral' }: BadgeProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <View
      className={clsx(
        'h-7 flex-row items-center gap-1.5 self-start rounded-full px-2.5',
        className,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={color} tint={iconTint} />}
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
