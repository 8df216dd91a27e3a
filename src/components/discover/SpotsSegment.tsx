import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSpotListQuery } from '@/api/spots';
import { SpotList } from '@/components/spots/SpotList';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFilterDescription } from '@/hooks/spots/useFilterDescription';
import { useSpotCountLabel } from '@/hooks/spots/useSpotCountLabel';
import { convertFilterToQuery, useFilterStore } from '@/stores/filterStore';
import { convertOrderToQuery, useSortStore } from '@/stores/sortStore';

import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { SortButton } from './SortButton';

function BrowseTypesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('discover.browseTypes')}
      className="-mx-1 p-1"
      onPress={() => navigation.navigate('BrowseTypes')}
    >
      <View className="h-9 w-9 items-center justify-center rounded-full border border-border bg-surface">
        <Icon icon={LayoutGrid} size={16} />
      </View>
    </Touchable>
  );
}

export function SpotsSegment() {
  const { t } = useTranslation();
  const filterQuery = convertFilterToQuery(useFilterStore());
  const order = useSortStore((state) => state.order);
  const query = useInfiniteQuery(
    createSpotListQuery({ ...filterQuery, ...convertOrderToQuery(order) }),
  );
  const countLabel = useSpotCountLabel(filterQuery);
  const filterDescription = useFilterDescription();
  const isEmpty = query.data?.pages[0]?.items.length === 0;
  return (
    <SpotList
      query={query}
      header={
        <>
          <FilterChips leading={<BrowseTypesButton />} />
          {!isEmpty && (
            <View className="-mt-1 flex-row items-center justify-between gap-4 px-4">
              <Text variant="secondary" color="textMuted">
                {countLabel}
              </Text>
              <SortButton />
            </View>
          )}
        </>
      }
      emptyState={
        <NoResults
          empty={{
            icon: MapPinPlus,
            title: t('discover.empty.spots'),
            message: t('discover.empty.spotsHint'),
          }}
          filterDescription={filterDescription}
        />
      }
    />
  );
}
