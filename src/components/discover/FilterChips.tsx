import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotTypeChips } from '@/components/spots/SpotTypeChips';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useFormatters } from '@/hooks/common/useFormatters';
import { setFilterTypes, useFilterStore } from '@/stores/filterStore';

/** The shared filter as one line of chips: the chosen region, if any, then the types. */
export function FilterChips({ leading }: { leading?: ReactNode }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { types, countryCode, region } = useFilterStore();
  const areaName = countryCode && (region ?? formatCountry(countryCode));
  return (
    <ChipRow>
      {leading}
      {areaName && (
        <Chip
          label={areaName}
          accessibilityLabel={t('discover.filter.remove', { name: areaName })}
          trailingIcon={X}
          isSelected
          onPress={() => useFilterStore.setState({ countryCode: null, region: null })}
        />
      )}
      <SpotTypeChips value={types} onChange={setFilterTypes} />
    </ChipRow>
  );
}
