import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isRemovedError } from '@/api/ApiError';
import { createCommentListQuery, type Comment } from '@/api/comments';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentThread } from '@/components/comments/CommentThread';
import { BottomBar } from '@/components/layout/BottomBar';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useExpandedThreads } from '@/hooks/comments/useExpandedThreads';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/feedbackStore';

export function CommentsScreen({ route, navigation }: ScreenProps<'Comments'>) {
  const { targetType, targetId, isComposing, replyToId, replyToName = '' } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const query = useInfiniteQuery(createCommentListQuery({ targetType, targetId }));
  const { expandedIds, setExpanded } = useExpandedThreads();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const total = query.data?.pages[0]?.commentCount;

  function setRepliedComment(comment?: Comment): void {
    navigation.setParams({ replyToId: comment?.id, replyToName: comment?.author.displayName });
  }

  function focusComposer(repliedComment?: Comment): void {
    requireAccount('comment', () => {
      setRepliedComment(repliedComment);
      inputRef.current?.focus();
    });
  }

  function revealComment(comment: Comment): void {
    setRepliedComment();
    if (comment.parentId) {
      setExpanded(comment.parentId, true);
      showToast(t('social.comments.replyPosted'));
    } else {
      listRef.current?.scrollToTop({ animated: true });
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which BottomBar already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen>
        <ScreenHeader
          title={
            total ? t('social.comments.titleWithCount', { total }) : t('social.comments.title')
          }
        />
        <PagedList
          ref={listRef}
          query={query}
          skeleton={<RowsSkeleton isRound />}
          emptyState={
            <StateMessage
              icon={MessageCircle}
              title={t('social.comments.empty')}
              message={t('social.comments.emptyHint')}
            />
          }
          renderItem={({ item }) => (
            <CommentThread
              comment={item}
              isExpanded={expandedIds.includes(item.id)}
              onExpandedChange={setExpanded}
              onReply={focusComposer}
            />
          )}
        />
        {!isRemovedError(query.error) && (
          <BottomBar>
            {account ? (
              <CommentComposer
                userId={account.id}
                target={{ targetType, targetId }}
                repliedComment={replyToId ? { id: replyToId, authorName: replyToName } : undefined}
                autoFocus={Boolean(isComposing)}
                inputRef={inputRef}
                onCancelReply={() => setRepliedComment()}
                onSent={revealComment}
              />
            ) : (
              <Button label={t('social.comments.signIn')} onPress={() => focusComposer()} />
            )}
          </BottomBar>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
