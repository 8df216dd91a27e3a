import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComposerInput } from '@/components/forms/ComposerInput';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useComposer } from '@/hooks/messages/useComposer';

export function Composer({ threadId, senderId }: { threadId: string; senderId: string }) {
  const { t } = useTranslation();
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
        <ComposerInput
          label={t('messages.composerLabel')}
          isInvalid={composer.isTooLong}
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
