import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { TextDraft } from '@/hooks/forms/useTextDraft';
import { useTheme } from '@/theme/theme';

import { FormError } from './FormError';

interface TextComposerProps {
  draft: TextDraft;
  label: string;
  sendLabel: string;
  /** A button before the text field. */
  leading?: ReactNode;
  errorMessage?: string;
  isSending?: boolean;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
  onSend: () => void;
}

/** A growing text field and its Send button. */
export function TextComposer({
  draft,
  label,
  sendLabel,
  leading,
  errorMessage,
  isSending,
  autoFocus,
  inputRef,
  onSend,
}: TextComposerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const tooLongMessage = t('common.form.tooLong', { limit: draft.maxLength });

  return (
    <>
      <FormError message={draft.isTooLong ? tooLongMessage : errorMessage} />
      <View className="flex-row items-end gap-2">
        {leading}
        <TextInput
          ref={inputRef}
          multiline
          autoFocus={autoFocus}
          aria-label={label}
          placeholder={label}
          className={clsx(
            'max-h-32 min-h-11 min-w-0 flex-1 rounded-card border bg-surface px-4 py-2.5 font-inter text-[15px] leading-[22px] text-text outline-none',
            draft.isTooLong ? 'border-danger' : 'border-inputBorder',
          )}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={draft.changeText}
        />
        <IconButton
          icon={ArrowUp}
          label={sendLabel}
          variant="accent"
          disabled={!draft.isSendable || isSending}
          onPress={onSend}
        />
      </View>
    </>
  );
}
