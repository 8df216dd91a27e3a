import Crosshair from 'lucide-react-native/icons/crosshair';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { InlineError } from '@/components/layout/InlineError';
import { SettlementRow } from '@/components/search/SettlementRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useSettlementSearch } from '@/hooks/map/useSettlementSearch';
import type { Position } from '@/lib/geo/bounds';
import { formatCoordinates, hasCoordinateSyntax, parseCoordinates } from '@/lib/geo/coordinates';

interface PinSuggestionsProps {
  text: string;
  onSelectCoordinates: (position: Position) => void;
  onSelectSettlement: (position: Position) => void;
}

function SettlementSuggestions({
  text,
  onSelectSettlement,
}: Omit<PinSuggestionsProps, 'onSelectCoordinates'>) {
  const { t } = useTranslation();
  const { settlements, isSettled, error, refetch } = useSettlementSearch(text);
  if (error) return <InlineError error={error} onRetry={refetch} />;
  if (isSettled && settlements.length === 0) {
    return (
      <Notice
        icon={SearchX}
        iconColor="textMuted"
        text={t('common.noResultsFor', { query: text })}
      />
    );
  }
  return (
    <Card className="shrink">
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View className="px-4 py-1">
          {settlements.length === 0 && <RowsSkeleton rowCount={3} isRound />}
          {settlements.map((settlement) => (
            <SettlementRow
              key={settlement.id}
              settlement={settlement}
              onPress={() => onSelectSettlement(settlement)}
            />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

/** What the pin picker offers for the typed text: those coordinates, or matching settlements. */
export function PinSuggestions({
  text,
  onSelectCoordinates,
  onSelectSettlement,
}: PinSuggestionsProps) {
  const { t } = useTranslation();
  const position = parseCoordinates(text);
  if (position) {
    return (
      <Card>
        <ListRow
          icon={Crosshair}
          label={t('map.pin.useCoordinates')}
          description={formatCoordinates(position)}
          onPress={() => onSelectCoordinates(position)}
        />
      </Card>
    );
  }
  if (hasCoordinateSyntax(text)) return <Notice icon={Info} text={t('map.pin.coordinatesHelp')} />;
  return <SettlementSuggestions text={text} onSelectSettlement={onSelectSettlement} />;
}
