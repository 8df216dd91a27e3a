import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useFormatDay } from '@/hooks/messages/useFormatDay';
import { useUnsentMessages } from '@/hooks/messages/useOutbox';

import { IconAvatar } from './IconAvatar';
import { UnreadBadge } from './UnreadBadge';

const AVATAR_SIZE = 52;

export function ThreadRow({ thread }: { thread: Schemas['ThreadDetail'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const isOwnLast = thread.lastSenderId === useAccount()?.id;
  const hasFailed = useUnsentMessages(thread.id).some(({ status }) => status === 'failed');

  const { peer, unreadCount, lastMessageAt } = thread;
  const isUnread = unreadCount > 0;
  const name = peer?.displayName ?? t('messages.deletedAccount');
  const text = thread.lastText?.replace(/\s+/g, ' ') ?? t('messages.photo');
  const lastMessage = isOwnLast ? t('messages.ownPreview', { text }) : text;
  const preview = hasFailed ? t('messages.status.failed') : lastMessage;
  const previewColor = isUnread ? 'text' : 'textMuted';
  const isToday = dayjs().isSame(lastMessageAt, 'day');
  const time = isToday ? formatTime(lastMessageAt) : formatDay(lastMessageAt);
  const spokenName = isUnread ? t('messages.withUnread', { name, count: unreadCount }) : name;

  return (
    <Touchable
      aria-label={[spokenName, preview, time].join(', ')}
      className="flex-row items-center gap-3 py-2.5"
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
    >
      {peer ? (
        <Avatar user={peer} size={AVATAR_SIZE} />
      ) : (
        <IconAvatar icon={UserRoundX} size={AVATAR_SIZE} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="button" className="flex-1" numberOfLines={1}>
            {name}
          </Text>
          <Text
            variant="secondary"
            color={isUnread ? 'accentText' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text color={hasFailed ? 'danger' : previewColor} className="flex-1" numberOfLines={1}>
            {preview}
          </Text>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
