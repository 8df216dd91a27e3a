import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createCommentListQuery, type Comment, type CommentTarget } from '@/api/comments';
import { InlineError } from '@/components/layout/InlineError';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useExpandedThreads } from '@/hooks/comments/useExpandedThreads';

import { CommentThread } from './CommentThread';

const PREVIEW_COUNT = 3;

interface CommentSectionProps {
  targetType: CommentTarget['targetType'];
  target: { id: string; commentCount: number };
}

/** The newest comments of a detail screen. Writing and paging happen on the Comments screen. */
export function CommentSection({ targetType, target }: CommentSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commentTarget = { targetType, targetId: target.id };
  const query = useInfiniteQuery(createCommentListQuery(commentTarget));
  const { expandedIds, setExpanded } = useExpandedThreads();
  const firstPage = query.data?.pages[0];
  const total = firstPage?.commentCount ?? target.commentCount;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Comments', commentTarget),
  };

  function openComposer(repliedComment?: Comment): void {
    requireAccount('comment', () =>
      navigation.navigate('Comments', {
        ...commentTarget,
        isComposing: true,
        replyToId: repliedComment?.id,
        replyToName: repliedComment?.author.displayName,
      }),
    );
  }

  return (
    <View className="gap-1">
      <SectionHeader
        title={
          total > 0 ? t('social.comments.titleWithCount', { total }) : t('social.comments.title')
        }
        action={total > 0 ? seeAllAction : undefined}
      />
      {query.isPending && total > 0 && (
        <RowsSkeleton rowCount={Math.min(total, PREVIEW_COUNT)} isRound />
      )}
      {query.isLoadingError && <InlineError error={query.error} onRetry={query.refetch} />}
      {total === 0 && !query.isLoadingError && (
        <Text color="textMuted">{t('social.comments.emptyHint')}</Text>
      )}
      {firstPage?.items.slice(0, PREVIEW_COUNT).map((comment) => (
        <CommentThread
          key={comment.id}
          comment={comment}
          isExpanded={expandedIds.includes(comment.id)}
          onExpandedChange={setExpanded}
          onReply={openComposer}
        />
      ))}
      <Touchable
        className="mt-2 min-h-[46px] flex-row items-center gap-2.5 rounded-full border border-border bg-surface px-4"
        onPress={() => openComposer()}
      >
        <Icon icon={MessageCircle} size={18} color="textMuted" />
        <Text color="textMuted">{t('social.comments.add')}</Text>
      </Touchable>
    </View>
  );
}
