import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSpotRegionsQuery } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { SpotTypeDisc } from '@/components/spots/SpotTypeDisc';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useShowOnMap } from '@/hooks/common/useShowOnMap';
import { useSpotCountLabel } from '@/hooks/spots/useSpotCountLabel';
import { WORLD_BOUNDS } from '@/lib/geo/bounds';
import { EMPTY_FILTER, useFilterStore } from '@/stores/filterStore';

interface SpotTypeHeaderProps {
  type: Schemas['SpotType'];
  countryCode: string | undefined;
  onSelectCountry: (countryCode: string | undefined) => void;
}

/** What a type covers, the countries that have it, and the way to the Map. */
export function SpotTypeHeader({ type, countryCode, onSelectCountry }: SpotTypeHeaderProps) {
  const { t } = useTranslation();
  const { formatCountry, formatNumber } = useFormatters();
  const showOnMap = useShowOnMap();
  const countries = useQuery(createSpotRegionsQuery({ type: [type] })).data?.countries ?? [];
  const countLabel = useSpotCountLabel({ type: [type], countryCode });

  function showTypeOnMap(): void {
    useFilterStore.setState({ ...EMPTY_FILTER, types: [type], countryCode: countryCode ?? null });
    const country = countries.find((candidate) => candidate.countryCode === countryCode);
    showOnMap({ kind: 'bounds', bounds: country?.bounds ?? WORLD_BOUNDS });
  }

  return (
    <>
      <View className="flex-row items-center gap-3.5 px-4 pb-3 pt-1">
        <SpotTypeDisc type={type} size={56} />
        <Text color="textMuted" className="flex-1">
          {t(`spots.typeDescriptions.${type}`)}
        </Text>
      </View>
      <ChipRow>
        <Chip
          label={t('discover.filter.anyCountry')}
          isSelected={countryCode === undefined}
          onPress={() => onSelectCountry(undefined)}
        />
        {countries.map((country) => (
          <Chip
            key={country.countryCode}
            label={`${formatCountry(country.countryCode)} · ${formatNumber(country.count)}`}
            isSelected={country.countryCode === countryCode}
            onPress={() => onSelectCountry(country.countryCode)}
          />
        ))}
      </ChipRow>
      <View className="flex-row items-center justify-between gap-4 px-4">
        <Text variant="secondary" color="textMuted">
          {countLabel}
        </Text>
        <TextButton label={t('common.seeOnMap')} onPress={showTypeOnMap} />
      </View>
    </>
  );
}
