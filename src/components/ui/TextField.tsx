import type { Ref } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { countCharacters } from '@/lib/text';
import { useTheme } from '@/theme/theme';
import { radii } from '@/theme/tokens';

import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, hint, error, characterLimit, ...props }: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const counter = characterLimit
    ? { count: countCharacters(props.value), limit: characterLimit }
    : undefined;
  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        outlineStyle={{ borderRadius: radii.input }}
        style={{ backgroundColor: colors.surface }}
        contentStyle={props.multiline && { minHeight: 104, paddingTop: 16, paddingBottom: 16 }}
        {...props}
      />
    </FieldFrame>
  );
}
