import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type ColorName } from '@/theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** A colour value that overrides `color`, such as a spot type's. */
  tint?: string;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', tint, isFilled }: IconProps) {
  const { colors } = useTheme();
  const stroke = tint ?? colors[color];
  return (
    <Glyph
      size={size}
      color={stroke}
      fill={isFilled ? stroke : 'none'}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}
