import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/hooks/messages/useChatMessages';
import { useFormatDay } from '@/hooks/messages/useFormatDay';
import type { ChatRow } from '@/lib/messages/chatRows';

import { MessageImage, UnsentMessageImage } from './MessageImage';
import { MessageStatus } from './MessageStatus';

interface MessageBubbleProps extends ChatRow<ChatMessage> {
  peerName: string;
}

export function MessageBubble({ message, startsDay, endsGroup, peerName }: MessageBubbleProps) {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { image, status } = message;
  const isOwn = status !== 'received';
  const hasStatusLine = endsGroup || status === 'failed';
  const text = message.text ?? (image ? null : t('messages.photoRemoved'));

  return (
    <View
      className={clsx(
        'gap-1',
        isOwn ? 'items-end' : 'items-start',
        hasStatusLine ? 'pb-3' : 'pb-1',
      )}
    >
      {startsDay && (
        <Text role="heading" variant="label" color="textMuted" className="self-center py-3">
          {formatDay(message.sentAt)}
        </Text>
      )}
      {image &&
        ('fileName' in image ? (
          <UnsentMessageImage fileName={image.fileName} />
        ) : (
          <MessageImage image={image} />
        ))}
      {text !== null && (
        <View
          className={clsx(
            'max-w-[82%] rounded-input px-3.5 py-2',
            isOwn ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-surfaceRaised',
          )}
        >
          <Text
            selectable
            color={isOwn ? 'onAccent' : 'text'}
            accessibilityHint={isOwn ? t('messages.you') : peerName}
          >
            {text}
          </Text>
        </View>
      )}
      {hasStatusLine && <MessageStatus message={message} />}
    </View>
  );
}
