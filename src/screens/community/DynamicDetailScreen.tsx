import { useQuery } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';

import { createDynamicDetailQuery } from '@/api/dynamics';
import { CommentSection } from '@/components/comments/CommentSection';
import { CategoryBadge } from '@/components/community/CategoryBadge';
import { DynamicHeader } from '@/components/community/DynamicHeader';
import { DynamicsSkeleton } from '@/components/community/DynamicsSkeleton';
import { EventSection } from '@/components/community/EventSection';
import { HiddenNotice } from '@/components/layout/HiddenNotice';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { MediaPager } from '@/components/media/MediaPager';
import { Text } from '@/components/ui/Text';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';
import { useRefreshControl } from '@/hooks/common/useRefreshControl';
import { findEventInfo } from '@/lib/community/events';
import type { ScreenProps } from '@/navigation/types';

const SKELETON = (
  <View className="px-4">
    <DynamicsSkeleton cardCount={1} />
  </View>
);

export function DynamicDetailScreen({ route }: ScreenProps<'DynamicDetail'>) {
  const query = useQuery(createDynamicDetailQuery(route.params.dynamicId));
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomClearance();
  const event = query.data && findEventInfo(query.data);
  return (
    <QueryScreen query={query} skeleton={SKELETON}>
      {(dynamic) => (
        <Screen>
          <DynamicHeader dynamic={dynamic} />
          <ScrollView refreshControl={refreshControl} contentContainerStyle={{ paddingBottom }}>
            <MediaPager media={dynamic.images} />
            <View className="gap-6 p-4">
              <View className="gap-3">
                <HiddenNotice status={dynamic.status} />
                <CategoryBadge category={dynamic.category} />
                <Text selectable>{dynamic.body}</Text>
              </View>
              {event && <EventSection dynamicId={dynamic.id} event={event} />}
              <CommentSection targetType="dynamic" target={dynamic} />
            </View>
          </ScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}
