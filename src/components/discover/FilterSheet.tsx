import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpotTypeChips } from '@/components/spots/SpotTypeChips';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useSpotCountLabel } from '@/hooks/spots/useSpotCountLabel';
import {
  convertFilterToQuery,
  resetFilter,
  setFilterTypes,
  useFilterStore,
} from '@/stores/filterStore';

import { RegionFields } from './RegionFields';

const CATEGORIES = ['all', 'spots', 'events'] as const;

export function FilterSheet({
  hasCategory,
  onClose,
}: {
  hasCategory: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const filter = useFilterStore();
  const countLabel = useSpotCountLabel(convertFilterToQuery(filter));
  const showsSpots = !hasCategory || filter.category !== 'events';
  return (
    <Sheet title={t('discover.filter.title')} onClose={onClose}>
      <View className="gap-4 px-4">
        {hasCategory && (
          <SegmentedControl
            segments={CATEGORIES.map((value) => ({
              value,
              label: t(`discover.filter.categories.${value}`),
            }))}
            value={filter.category}
            onChange={(category) => useFilterStore.setState({ category })}
          />
        )}
        {showsSpots && (
          <FieldFrame label={t('discover.filter.types')}>
            <ChipGroup>
              <SpotTypeChips value={filter.types} onChange={setFilterTypes} />
            </ChipGroup>
          </FieldFrame>
        )}
        <RegionFields />
        <View className="mt-1 flex-row gap-2.5">
          <Button
            label={t('discover.filter.reset')}
            variant="secondary"
            isCompact
            onPress={resetFilter}
          />
          <Button
            label={
              showsSpots && countLabel
                ? t('discover.filter.show', { countLabel })
                : t('common.done')
            }
            className="flex-1"
            onPress={onClose}
          />
        </View>
      </View>
    </Sheet>
  );
}
