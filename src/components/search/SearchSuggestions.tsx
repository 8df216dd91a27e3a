import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { clearRecentSearches, useRecentSearchStore } from '@/stores/recentSearchStore';
import { SPOT_TYPES } from '@/theme/spotTypeIcons';

import { SearchScrollView } from './SearchScrollView';
import { TypeResults } from './TypeResults';

/** What search shows before anything is typed. */
export function SearchSuggestions({ onSelectQuery }: { onSelectQuery: (query: string) => void }) {
  const { t } = useTranslation();
  const recentQueries = useRecentSearchStore((state) => state.queries);
  return (
    <SearchScrollView>
      {recentQueries.length > 0 && (
        <SectionHeader
          variant="label"
          title={t('discover.search.recent')}
          action={{ label: t('discover.search.clearRecent'), onPress: clearRecentSearches }}
        />
      )}
      <ChipGroup>
        {recentQueries.map((query) => (
          <Chip key={query} label={query} icon={History} onPress={() => onSelectQuery(query)} />
        ))}
      </ChipGroup>
      <TypeResults title={t('discover.browseTypes')} types={SPOT_TYPES} />
    </SearchScrollView>
  );
}
