import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { Comment, CommentTarget } from '@/api/comments';
import { ComposerInput } from '@/components/forms/ComposerInput';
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
  const composer = useCommentComposer({ ...options, parentId: repliedComment?.id });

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
      {composer.errorMessage && (
        <Text role="alert" variant="secondary" color="danger" className="px-1">
          {composer.errorMessage}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <ComposerInput
          ref={inputRef}
          autoFocus={autoFocus}
          label={t('social.comments.add')}
          isInvalid={composer.isTooLong}
          value={composer.text}
          onChangeText={composer.changeText}
        />
        <IconButton
          icon={ArrowUp}
          label={t('social.comments.send')}
          variant="accent"
          disabled={!composer.canSend}
          onPress={composer.sendComment}
        />
      </View>
    </>
  );
}
