import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useOpenNotification } from '@/hooks/messages/useOpenNotification';

import { IconAvatar } from './IconAvatar';

const AVATAR_SIZE = 44;

const ICONS: Record<Schemas['NotificationCode'], LucideIcon> = {
  work_liked: Heart,
  content_saved: Bookmark,
  comment_added: MessageCircle,
  comment_replied: Reply,
  spot_edited: Pencil,
  revision_reverted: Undo2,
  content_hidden: EyeOff,
  content_restored: Eye,
};

export function NotificationRow({ notification }: { notification: Schemas['NotificationDetail'] }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const openNotification = useOpenNotification();
  const { code, kind, actor, targetType, commentExcerpt, targetTitle, thumbnailUrl } = notification;
  const isAboutOwnComment = kind === 'system' && commentExcerpt !== null;
  const headline = t(`messages.notification.${code}`, {
    name: actor?.displayName,
    target: t(`messages.ownTarget.${isAboutOwnComment ? 'comment' : (targetType ?? 'spot')}`),
  });
  const detail = commentExcerpt ?? targetTitle;

  return (
    <Touchable
      className="flex-row items-center gap-3 py-3"
      onPress={() => openNotification(notification)}
    >
      {actor ? (
        <View className="self-start">
          <Avatar user={actor} size={AVATAR_SIZE} />
          <View className="absolute -bottom-2 -right-2 h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-surfaceRaised">
            <Icon icon={ICONS[code]} size={12} color="accentText" />
          </View>
        </View>
      ) : (
        <View className="self-start">
          <IconAvatar icon={ICONS[code]} size={AVATAR_SIZE} />
        </View>
      )}
      <View className="ml-1 flex-1 gap-0.5">
        <Text variant={notification.read ? 'body' : 'bodyStrong'}>{headline}</Text>
        {detail !== '' && (
          <Text variant="secondary" color="textMuted" numberOfLines={commentExcerpt ? 2 : 1}>
            {detail.replace(/\s+/g, ' ')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-2">
          {!notification.read && (
            <Text variant="secondaryStrong" color="accentText">
              {t('messages.new')}
            </Text>
          )}
          <Text variant="secondary" color="textMuted">
            {formatAge(notification.createdAt)}
          </Text>
        </View>
      </View>
      {thumbnailUrl && (
        <View className="h-14 w-14 overflow-hidden rounded-thumbnail bg-surfaceRaised">
          <Photo uri={thumbnailUrl} />
        </View>
      )}
    </Touchable>
  );
}
