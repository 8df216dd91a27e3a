import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Comment } from '@/api/comments';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { MenuButton } from '@/components/ui/MenuButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommentActions } from '@/hooks/comments/useCommentActions';
import { useFormatters } from '@/hooks/common/useFormatters';

interface CommentRowProps {
  comment: Comment;
  /** Omit for a comment that takes no reply. */
  onReply?: (comment: Comment) => void;
  /** A further action, shown after Reply. */
  children?: ReactNode;
}

export function CommentRow({ comment, onReply, children }: CommentRowProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const actions = useCommentActions(comment);
  const name = comment.author.displayName;
  const isHidden = comment.status === 'hidden';

  return (
    <View className="flex-row gap-1.5 pt-1">
      <Touchable
        role="link"
        aria-label={name}
        className="h-11 w-11 justify-center"
        onPress={() => navigation.navigate('UserProfile', { userId: comment.author.id })}
      >
        <Avatar user={comment.author} size={comment.parentId ? 32 : 38} />
      </Touchable>
      <View className="flex-1 pt-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondaryStrong" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatAge(comment.createdAt)}
          </Text>
        </View>
        <Text selectable color={isHidden ? 'textMuted' : 'text'}>
          {comment.body}
        </Text>
        <View className="-mt-1 min-h-11 flex-row flex-wrap items-center gap-x-3">
          {isHidden && (
            <View>
              <Badge label={t('common.hidden')} icon={EyeOff} variant="danger" />
            </View>
          )}
          {!isHidden && onReply && (
            <Touchable
              aria-label={t('social.comments.replyTo', { name })}
              className="min-h-11 min-w-11 justify-center"
              onPress={() => onReply(comment)}
            >
              <Text variant="secondaryStrong" color="textMuted">
                {t('social.comments.reply')}
              </Text>
            </Touchable>
          )}
          {children}
          <View className="-mr-2 ml-auto">
            <MenuButton
              title={t('social.comments.menuTitle', { name })}
              actions={actions}
              variant="plain"
            />
          </View>
        </View>
      </View>
    </View>
  );
}
