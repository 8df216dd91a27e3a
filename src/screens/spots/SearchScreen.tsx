import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from '@/components/discover/FilterChips';
import { Screen } from '@/components/layout/Screen';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { isLikelyComposing } from '@/lib/searchInput';
import type { ScreenProps } from '@/navigation/types';
import { addRecentSearch } from '@/stores/recentSearchStore';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const query = useDebouncedValue(text.trim());

  function submitSearch(): void {
    setSubmittedText(text.trim());
    addRecentSearch(text.trim());
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-4 pb-1.5 pt-2">
        <View className="flex-1">
          <SearchField
            autoFocus
            placeholder={t('discover.search.placeholder')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitSearch}
          />
        </View>
        <TextButton label={t('common.cancel')} onPress={navigation.goBack} />
      </View>
      <FilterChips />
      {query === '' ? (
        <SearchSuggestions onSelectQuery={setText} />
      ) : (
        <SearchResults
          query={query}
          origin={route.params.origin}
          isComposing={query !== submittedText && isLikelyComposing(query, i18n.language)}
          onClearQuery={() => setText('')}
        />
      )}
    </Screen>
  );
}
