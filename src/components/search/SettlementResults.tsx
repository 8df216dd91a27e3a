import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useShowOnMap } from '@/hooks/common/useShowOnMap';
import { useFilterStore } from '@/stores/filterStore';
import { addRecentSearch } from '@/stores/recentSearchStore';
import { setSpotOrder } from '@/stores/sortStore';

import { SettlementRow } from './SettlementRow';

const MAX_SETTLEMENT_COUNT = 5;

interface SettlementResultsProps {
  settlements: Schemas['SettlementSummary'][];
  origin: 'discover' | 'map';
}

/** Choosing a settlement shows the spots around it, in the view from which search was opened. */
export function SettlementResults({ settlements, origin }: SettlementResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();

  function showSpotsAround(
    { lat, lng, match }: Schemas['SettlementSummary'],
    view: typeof origin,
  ): void {
    addRecentSearch(match.text);
    // A region filter could exclude the chosen settlement.
    useFilterStore.setState({ countryCode: null, region: null });
    if (view === 'map') return showOnMap({ kind: 'position', lat, lng });
    setSpotOrder({ sort: 'nearest', lat, lng, originName: match.text });
    navigation.goBack();
  }

  if (settlements.length === 0) return null;
  return (
    <>
      <SectionHeader variant="label" title={t('discover.search.places')} />
      {settlements.slice(0, MAX_SETTLEMENT_COUNT).map((settlement) => (
        <SettlementRow
          key={settlement.id}
          settlement={settlement}
          onPress={() => showSpotsAround(settlement, origin)}
          trailing={
            origin === 'discover' && (
              <IconButton
                icon={MapIcon}
                variant="plain"
                label={t('discover.search.showOnMap', { name: settlement.name })}
                onPress={() => showSpotsAround(settlement, 'map')}
              />
            )
          }
        />
      ))}
    </>
  );
}
