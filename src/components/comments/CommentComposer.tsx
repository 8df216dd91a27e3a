import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { Comment, CommentTarget } from '@/api/comments';
import { TextComposer } from '@/components/forms/TextComposer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCommentComposer } from '@/hooks/comments/useCommentComposer';

interface CommentComposerProps {
  userId: string;
  target: CommentTarget;
  repliedComment: { id: string; authorName: string } | undefined;
  autoFocus: boolean;
  inputRef: Ref<TextInput>;
  onCancelReply: () => void;
  onSent: (comment: Comment) => void;
}

export function CommentComposer({
  repliedComment,
  autoFocus,
  inputRef,
  onCancelReply,
  ...options
}: CommentComposerProps) {
  const { t } = useTranslation();
  const { sendComment, ...composer } = useCommentComposer({
    ...options,
    parentId: repliedComment?.id,
  });

  return (
    <>
      {repliedComment && (
        <View className="-my-2 flex-row items-center gap-2 pl-1">
          <Text variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
            {t('social.comments.replyingTo', { name: repliedComment.authorName })}
          </Text>
          <IconButton
            icon={X}
            label={t('social.comments.cancelReply')}
            variant="plain"
            onPress={onCancelReply}
          />
        </View>
      )}
      <TextComposer
        {...composer}
        label={t('social.comments.add')}
        sendLabel={t('social.comments.send')}
        autoFocus={autoFocus}
        inputRef={inputRef}
        onSend={sendComment}
      />
    </>
  );
}
