import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { ChatMessage } from '@/hooks/messages/useChatMessages';
import { useSendMessage, type UnsentMessage } from '@/hooks/messages/useOutbox';
import { requestConfirmation } from '@/stores/feedbackStore';
import { removeFromOutbox } from '@/stores/outboxStore';

const APPEARANCES = {
  sending: { icon: Clock, color: 'textMuted' },
  failed: { icon: CircleAlert, color: 'danger' },
  sent: { icon: Check, color: 'textMuted' },
  read: { icon: CheckCheck, color: 'accentText' },
} as const;

function FailedMessageActions({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(message.threadId);

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('messages.deleteUnsentTitle'),
      message: t('messages.deleteUnsentMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => removeFromOutbox(message.id),
    });
  }

  return (
    <>
      <TextButton label={t('common.delete')} onPress={confirmDeletion} />
      <TextButton label={t('common.retry')} onPress={() => sendMessage(message)} />
    </>
  );
}

/** The line under a bubble: its time, and how far an own message has got. */
export function MessageStatus({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { status } = message;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-1">
      {'sequence' in message && (
        <Text variant="secondary" color="textMuted">
          {formatTime(message.sentAt)}
        </Text>
      )}
      {status !== 'received' && (
        <View aria-live="polite" className="flex-row items-center gap-1">
          <Icon {...APPEARANCES[status]} size={14} />
          <Text variant="secondary" color={APPEARANCES[status].color}>
            {t(`messages.status.${status}`)}
          </Text>
        </View>
      )}
      {message.status === 'failed' && <FailedMessageActions message={message} />}
    </View>
  );
}
