import { useInfiniteQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { createRevisionListQuery } from '@/api/spotEditing';
import { RevisionCard } from '@/components/editing/RevisionCard';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useRevertRevision } from '@/hooks/editing/useRevertRevision';
import type { ScreenProps } from '@/navigation/types';

export function SpotHistoryScreen({ route, navigation }: ScreenProps<'SpotHistory'>) {
  const { t } = useTranslation();
  const { spotId } = route.params;
  const query = useInfiniteQuery(createRevisionListQuery(spotId));
  const revertRevision = useRevertRevision(spotId);
  const isModerator = useAccount()?.role === 'moderator';
  const revertedNumbers = query.data?.pages.flatMap((page) =>
    page.items.map((item) => item.revertedNumber),
  );
  return (
    <Screen>
      <ScreenHeader title={t('editing.history.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <RevisionCard
            revision={item}
            onRevert={
              isModerator && !revertedNumbers?.includes(item.number)
                ? () => revertRevision(item.number)
                : undefined
            }
          />
        )}
        skeleton={
          <SkeletonGroup className="gap-3">
            <Skeleton className="h-56 rounded-card" />
            <Skeleton className="h-56 rounded-card" />
          </SkeletonGroup>
        }
        emptyState={
          <StateMessage
            icon={History}
            title={t('editing.history.emptyTitle')}
            message={t('editing.history.emptyMessage')}
            action={{
              label: t('editing.suggestEdit'),
              onPress: () =>
                requireAccount('edit', () => navigation.navigate('SpotForm', { spotId })),
            }}
          />
        }
      />
    </Screen>
  );
}
