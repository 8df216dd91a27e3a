import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[32px] leading-[38px] tracking-[-0.8px]',
  title: 'font-inter-bold text-[28px] leading-[34px] tracking-[-0.6px]',
  heading: 'font-inter-bold text-[20px] leading-[26px] tracking-[-0.3px]',
  cardTitle: 'font-inter-semibold text-[18px] leading-[23px] tracking-[-0.2px]',
  button: 'font-inter-bold text-[16px] leading-[22px]',
  bodyStrong: 'font-inter-semibold text-[15px] leading-[22px]',
  body: 'font-inter text-[15px] leading-[22px]',
  secondaryStrong: 'font-inter-semibold text-[13px] leading-[18px]',
  secondary: 'font-inter text-[13px] leading-[18px]',
  badge: 'font-inter-semibold text-[12px] leading-[16px]',
  label: 'font-inter-semibold text-[11px] leading-[15px] uppercase tracking-[0.9px]',
  tab: 'font-inter-semibold text-[11px] leading-[14px] tracking-[-0.1px]',
};

const BODY_FONT_SCALE = 2;

/** Large text scales less than body text, as in the system's own styles, so that words stay whole. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANT_CLASSES, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  cardTitle: 1.7,
  button: 1.5,
};

/** The largest font scale for text inside a control of fixed height. */
export const COMPACT_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', className, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? BODY_FONT_SCALE}
      {...props}
    />
  );
}
