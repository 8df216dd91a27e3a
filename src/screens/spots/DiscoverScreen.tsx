import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CollectionsSegment } from '@/components/discover/CollectionsSegment';
import { SearchEntry } from '@/components/discover/SearchEntry';
import { SpotsSegment } from '@/components/discover/SpotsSegment';
import { WorksSegment } from '@/components/discover/WorksSegment';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';

const SEGMENTS = ['spots', 'works', 'collections'] as const;

export function DiscoverScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('spots');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const clearQuery = () => setSearchText('');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.discover')} />
      <View className="gap-2.5 px-4 pb-1.5">
        {segment === 'spots' ? (
          <SearchEntry origin="discover" />
        ) : (
          <SearchField
            placeholder={t(`discover.search.${segment}`)}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <SegmentedControl
          segments={SEGMENTS.map((value) => ({ value, label: t(`discover.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'spots' && <SpotsSegment />}
      {segment === 'works' && <WorksSegment query={query} onClearQuery={clearQuery} />}
      {segment === 'collections' && <CollectionsSegment query={query} onClearQuery={clearQuery} />}
    </Screen>
  );
}
