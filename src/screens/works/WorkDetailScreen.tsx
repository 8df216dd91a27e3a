import { useQuery } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';

import { createWorkDetailQuery } from '@/api/works';
import { CommentSection } from '@/components/comments/CommentSection';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { MediaPager } from '@/components/media/MediaPager';
import { WorkActionBar } from '@/components/works/WorkActionBar';
import { WorkDescription } from '@/components/works/WorkDescription';
import { WorkDetailSkeleton } from '@/components/works/WorkDetailSkeleton';
import { WorkHeader } from '@/components/works/WorkHeader';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';
import { useRefreshControl } from '@/hooks/common/useRefreshControl';
import type { ScreenProps } from '@/navigation/types';

export function WorkDetailScreen({ route }: ScreenProps<'WorkDetail'>) {
  const query = useQuery(createWorkDetailQuery(route.params.workId));
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomClearance();
  return (
    <QueryScreen query={query} skeleton={<WorkDetailSkeleton />}>
      {(work) => (
        <Screen>
          <WorkHeader work={work} />
          <ScrollView refreshControl={refreshControl} contentContainerStyle={{ paddingBottom }}>
            <MediaPager media={work.media} />
            <WorkActionBar work={work} />
            <WorkDescription work={work} />
            <View className="px-4">
              <CommentSection targetType="work" target={work} />
            </View>
          </ScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}
