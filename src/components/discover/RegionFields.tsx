import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpotRegionsQuery } from '@/api/spots';
import { InlineError } from '@/components/layout/InlineError';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useFilterStore } from '@/stores/filterStore';

/** The filter's country and admin area. Only those that have spots of the chosen types are offered. */
export function RegionFields() {
  const { t, i18n } = useTranslation();
  const { formatCountry } = useFormatters();
  const { types, countryCode, region } = useFilterStore();
  const query = useQuery(
    createSpotRegionsQuery({ type: types, countryCode: countryCode ?? undefined }),
  );
  const [openField, setOpenField] = useState<'country' | 'region' | null>(null);
  const { countries = [], regions = [] } = query.data ?? {};

  function createOptions(
    anyLabel: string,
    areas: { value: string; label: string; count: number }[],
  ) {
    const collator = new Intl.Collator(i18n.language);
    const options = areas
      .map(({ count, ...option }) => ({ ...option, description: t('spots.count', { count }) }))
      .sort((first, second) => collator.compare(first.label, second.label));
    return [{ value: null, label: anyLabel }, ...options];
  }

  if (query.isLoadingError) return <InlineError error={query.error} onRetry={query.refetch} />;
  return (
    <>
      <SelectField
        label={t('discover.filter.country')}
        icon={Globe}
        value={countryCode && formatCountry(countryCode)}
        placeholder={t('discover.filter.anyCountry')}
        onPress={() => setOpenField('country')}
      />
      {countryCode && (
        <SelectField
          label={t('discover.filter.region')}
          icon={MapPin}
          value={region}
          placeholder={t('discover.filter.anyRegion')}
          onPress={() => setOpenField('region')}
        />
      )}
      {openField === 'country' && (
        <OptionSheet<string | null>
          title={t('discover.filter.country')}
          options={createOptions(
            t('discover.filter.anyCountry'),
            countries.map(({ countryCode: value, count }) => ({
              value,
              label: formatCountry(value),
              count,
            })),
          )}
          value={countryCode}
          onSelect={(value) => useFilterStore.setState({ countryCode: value, region: null })}
          onClose={() => setOpenField(null)}
        />
      )}
      {openField === 'region' && (
        <OptionSheet<string | null>
          title={t('discover.filter.region')}
          options={createOptions(
            t('discover.filter.anyRegion'),
            regions.map(({ region: value, count }) => ({ value, label: value, count })),
          )}
          value={region}
          onSelect={(value) => useFilterStore.setState({ region: value })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
