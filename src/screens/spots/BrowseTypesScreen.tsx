import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createSpotTypesQuery } from '@/api/spots';
import { SpotTypeTile } from '@/components/discover/SpotTypeTile';
import { LoadError } from '@/components/layout/LoadError';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';
import { useRefreshControl } from '@/hooks/common/useRefreshControl';
import { SPOT_TYPES } from '@/theme/spotTypeIcons';

const GRID_CLASSES = 'flex-row flex-wrap gap-2.5 px-4';

export function BrowseTypesScreen() {
  const { t } = useTranslation();
  const query = useQuery(createSpotTypesQuery());
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Screen>
      <ScreenHeader title={t('discover.browseTypes')} />
      <ScrollView contentContainerStyle={{ paddingBottom }} refreshControl={refreshControl}>
        {query.isLoadingError && <LoadError error={query.error} onRetry={query.refetch} />}
        {query.isPending && (
          <SkeletonGroup className={GRID_CLASSES}>
            {SPOT_TYPES.map((type) => (
              <Skeleton key={type} className="h-[136px] grow basis-[40%] rounded-card" />
            ))}
          </SkeletonGroup>
        )}
        <View className={GRID_CLASSES}>
          {query.data?.items.map((summary) => (
            <SpotTypeTile key={summary.type} summary={summary} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
