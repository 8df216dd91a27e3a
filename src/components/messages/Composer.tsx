import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useComposer } from '@/hooks/messages/useComposer';
import { useTheme } from '@/theme/theme';

export function Composer({ threadId, senderId }: { threadId: string; senderId: string }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const composer = useComposer(threadId, senderId);
  return (
    <>
      {composer.isTooLong && (
        <Text role="alert" variant="secondary" color="danger">
          {t('common.form.tooLong', { limit: composer.maxLength })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={ImageIcon}
          label={t('messages.sendPhoto')}
          onPress={composer.pickAndSendImage}
        />
        <TextInput
          multiline
          aria-label={t('messages.composerLabel')}
          placeholder={t('messages.composerLabel')}
          className={clsx(
            'max-h-32 min-h-11 min-w-0 flex-1 rounded-card border bg-surface px-4 py-2.5 font-inter text-[15px] leading-[22px] text-text outline-none',
            composer.isTooLong ? 'border-danger' : 'border-inputBorder',
          )}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          value={composer.text}
          onChangeText={composer.setText}
        />
        <IconButton
          icon={ArrowUp}
          label={t('messages.send')}
          variant="accent"
          disabled={!composer.canSendText}
          onPress={composer.sendText}
        />
      </View>
    </>
  );
}
