import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpotTypeChips } from '@/components/spots/SpotTypeChips';
import { ChipRow } from '@/components/ui/Chip';
import { WorkGrid } from '@/components/works/WorkGrid';
import { setFilterTypes, useFilterStore } from '@/stores/filterStore';

import { NoResults } from './NoResults';

export function WorksSegment({ query, onClearQuery }: { query: string; onClearQuery: () => void }) {
  const { t } = useTranslation();
  const types = useFilterStore((state) => state.types);
  return (
    <WorkGrid
      q={query || undefined}
      types={types}
      header={
        <View className="pb-2">
          <ChipRow>
            <SpotTypeChips value={types} onChange={setFilterTypes} />
          </ChipRow>
        </View>
      }
      emptyState={
        <NoResults
          empty={{
            icon: ImagePlus,
            title: t('discover.empty.works'),
            message: t('discover.empty.worksHint'),
          }}
          query={query}
          filterDescription={types.map((type) => t(`spots.types.${type}`)).join(' · ')}
          onClearQuery={onClearQuery}
        />
      }
    />
  );
}
