import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { COMPACT_FONT_SCALE } from '@/components/ui/Text';
import { CODE_LENGTH, mergeCodeText } from '@/lib/accounts/oneTimeCode';
import { useTheme } from '@/theme/theme';
import { fontFamilies, radii } from '@/theme/tokens';

interface CodeFieldProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  onChange: (code: string) => void;
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  cell: {
    flex: 1,
    width: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderRadius: radii.thumbnail,
    fontFamily: fontFamilies['inter-semibold'],
    fontWeight: 'normal',
  },
});

/**
 * Six cells that behave as one field. The library's own handlers take one character a cell, so
 * this component handles the text itself, which lets a paste or an autofill fill every cell.
 */
export function CodeField({ label, value, hint, error, autoFocus, onChange }: CodeFieldProps) {
  const { colors, isDark } = useTheme();
  const cellsRef = useRef<OtpTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  const inactiveColor = error ? colors.danger : colors.inputBorder;
  const borderColors = Array.from({ length: CODE_LENGTH }, (_, index) =>
    isFocused && index === activeIndex ? colors.accentText : inactiveColor,
  );

  useEffect(() => cellsRef.current?.setValue(value), [value]);

  function focusActiveCell(): void {
    cellsRef.current?.inputs[activeIndex]?.focus();
  }

  function enterText(cellText: string): void {
    const code = mergeCodeText(value, cellText);
    if (code !== value) onChange(code);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <OtpTextInput
        ref={cellsRef}
        aria-label={label}
        inputCount={CODE_LENGTH}
        maxLength={undefined}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        containerStyle={styles.row}
        textInputStyle={StyleSheet.flatten([
          styles.cell,
          { color: colors.text, backgroundColor: colors.surface },
        ])}
        tintColor={borderColors}
        offTintColor={borderColors}
        onChangeText={enterText}
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key === 'Backspace') onChange(value.slice(0, -1));
        }}
        handleTextChange={() => isFocused && focusActiveCell()}
        onFocus={() => {
          setIsFocused(true);
          focusActiveCell();
        }}
        onBlur={() => setIsFocused(false)}
      />
    </FieldFrame>
  );
}
