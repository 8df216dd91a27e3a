import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import { useFilterStore } from '@/stores/filterStore';

/** The shared filter in words, such as "Railway · Switzerland". Empty when nothing is filtered. */
export function useFilterDescription(): string {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const { types, countryCode, region } = useFilterStore();
  const typeNames = types.map((type) => t(`spots.types.${type}`));
  return [...typeNames, ...(countryCode ? [formatRegion({ countryCode, region })] : [])].join(
    ' · ',
  );
}
