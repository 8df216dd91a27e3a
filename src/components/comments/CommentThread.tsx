import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createReplyListQuery, type Comment } from '@/api/comments';
import { InlineError } from '@/components/layout/InlineError';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';

import { CommentRow } from './CommentRow';

interface CommentThreadProps {
  comment: Comment;
  isExpanded: boolean;
  onExpandedChange: (commentId: string, isExpanded: boolean) => void;
  onReply: (comment: Comment) => void;
}

function ReplyList({ comment, onReply }: Pick<CommentThreadProps, 'comment' | 'onReply'>) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(createReplyListQuery(comment));
  const replies = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isLoading = query.isPending || query.isFetchingNextPage;
  return (
    <>
      {replies.map((reply) => (
        <CommentRow
          key={reply.id}
          comment={reply}
          onReply={comment.status === 'active' ? onReply : undefined}
        />
      ))}
      {isLoading && <RowsSkeleton rowCount={1} isRound />}
      {query.error && (
        <InlineError
          error={query.error}
          onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      )}
      {query.hasNextPage && !isLoading && !query.error && (
        <View className="self-start">
          <TextButton
            label={t('social.comments.moreReplies')}
            onPress={() => query.fetchNextPage()}
          />
        </View>
      )}
    </>
  );
}

/** A top-level comment, and its replies on request. */
export function CommentThread({
  comment,
  isExpanded,
  onExpandedChange,
  onReply,
}: CommentThreadProps) {
  const { t } = useTranslation();
  const { id, replyCount } = comment;
  const toggleLabel = isExpanded
    ? t('social.comments.hideReplies')
    : t('social.comments.showReplies', { count: replyCount });
  return (
    <View>
      <CommentRow comment={comment} onReply={onReply}>
        {replyCount > 0 && (
          <TextButton label={toggleLabel} onPress={() => onExpandedChange(id, !isExpanded)} />
        )}
      </CommentRow>
      {isExpanded && replyCount > 0 && (
        <View className="pl-[50px]">
          <ReplyList comment={comment} onReply={onReply} />
        </View>
      )}
    </View>
  );
}
