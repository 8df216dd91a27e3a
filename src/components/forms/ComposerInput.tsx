import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';

interface ComposerInputProps extends TextInputProps {
  label: string;
  isInvalid: boolean;
  ref?: Ref<TextInput>;
}

/** The growing text field beside a Send button. */
export function ComposerInput({ label, isInvalid, ...props }: ComposerInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={label}
      className={clsx(
        'max-h-32 min-h-11 min-w-0 flex-1 rounded-card border bg-surface px-4 py-2.5 font-inter text-[15px] leading-[22px] text-text outline-none',
        isInvalid ? 'border-danger' : 'border-inputBorder',
      )}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
