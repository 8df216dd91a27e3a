import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Schemas } from '@/api/types';
import { NoResults } from '@/components/discover/NoResults';
import { LoadError } from '@/components/layout/LoadError';
import { PagedList } from '@/components/layout/PagedList';
import { SpotRow } from '@/components/spots/SpotRow';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFilterDescription } from '@/hooks/spots/useFilterDescription';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';
import { useSearchResults } from '@/hooks/spots/useSearchResults';
import { useSpotCountLabel } from '@/hooks/spots/useSpotCountLabel';
import { resetFilter } from '@/stores/filterStore';
import { addRecentSearch } from '@/stores/recentSearchStore';

import { SettlementResults } from './SettlementResults';
import { SearchScrollView } from './SearchScrollView';
import { TypeResults } from './TypeResults';

/** Few enough that the settlements below them need no scrolling. */
const PREVIEW_SPOT_COUNT = 4;

interface SearchResultsProps {
  query: string;
  origin: 'discover' | 'map';
  isComposing: boolean;
  onClearQuery: () => void;
}

export function SearchResults({ query, origin, isComposing, onClearQuery }: SearchResultsProps) {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const { spotFilter, spotsQuery, spots, settlements, types, isCurrent } = useSearchResults(query);
  const countLabel = useSpotCountLabel(spotFilter);
  const filterDescription = useFilterDescription();
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);

  function renderSpot(spot: Schemas['SpotListItem']) {
    function selectSpot(): void {
      Keyboard.dismiss();
      addRecentSearch(query);
      openSpot(spot.id);
    }
    return <SpotRow spot={spot} onPress={selectSpot} />;
  }

  function renderNoResults() {
    if (spotsQuery.error)
      return <LoadError error={spotsQuery.error} onRetry={spotsQuery.refetch} />;
    if (!isCurrent) return <RowsSkeleton />;
    if (!isComposing) {
      return (
        <NoResults
          query={query}
          filterDescription={filterDescription}
          onClearQuery={onClearQuery}
        />
      );
    }
    return (
      <Text color="textMuted" className="py-8 text-center">
        {t('discover.search.keepTyping')}
      </Text>
    );
  }

  if (expandedQuery === query) {
    return (
      <PagedList
        query={spotsQuery}
        skeleton={<RowsSkeleton />}
        emptyState={renderNoResults()}
        renderItem={({ item }) => renderSpot(item)}
      />
    );
  }

  const hasOtherResults = settlements.length + types.length > 0;
  return (
    <SearchScrollView>
      <TypeResults title={t('discover.filter.types')} types={types} />
      {spots.length > 0 && <SectionHeader variant="label" title={t('discover.segments.spots')} />}
      {spots.slice(0, PREVIEW_SPOT_COUNT).map((spot) => (
        <Fragment key={spot.id}>{renderSpot(spot)}</Fragment>
      ))}
      {spots.length > PREVIEW_SPOT_COUNT && countLabel && (
        <Button
          label={t('discover.filter.show', { countLabel })}
          variant="secondary"
          isCompact
          className="mt-2"
          onPress={() => setExpandedQuery(query)}
        />
      )}
      {spotsQuery.isPending && hasOtherResults && <RowsSkeleton rowCount={2} />}
      {spots.length === 0 && (!hasOtherResults || spotsQuery.isError) && renderNoResults()}
      {spots.length === 0 &&
        hasOtherResults &&
        spotsQuery.isSuccess &&
        filterDescription !== '' && (
          <SectionHeader
            variant="label"
            title={t('discover.noMatches')}
            action={{ label: t('common.clearFilter'), onPress: resetFilter }}
          />
        )}
      <SettlementResults settlements={settlements} origin={origin} />
    </SearchScrollView>
  );
}
