import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE } from './Text';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'h-[46px] flex-row items-center gap-2.5 rounded-full border bg-surface pl-4',
        isFocused ? 'border-accentText' : 'border-border',
      )}
    >
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        className="h-full min-w-0 flex-1 py-0 font-inter text-[15px] text-text outline-none"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
