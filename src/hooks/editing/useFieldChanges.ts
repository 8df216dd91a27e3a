import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useFormatters } from '@/hooks/common/useFormatters';
import { findCompassPoint } from '@/lib/compass';
import { formatCoordinates } from '@/lib/geo/coordinates';

type FieldName = Exclude<keyof Schemas['SpotUpdate'], 'baseRevision' | 'lng'>;
type Revision = Schemas['SpotRevisionDetail'];

/** Each field that a revision changed, with its label and both values in the user's words. */
export function useFieldChanges(revision: Revision) {
  const { t } = useTranslation();
  const { formatCountry, formatLanguage } = useFormatters();

  function formatValue(name: FieldName, values: Revision['before']): string {
    const value = values[name];
    if (value === null || value === undefined) return '';
    switch (name) {
      case 'lat':
        return formatCoordinates({ lat: Number(value), lng: Number(values.lng) });
      case 'type':
        return t(`spots.types.${value as Schemas['SpotType']}`);
      case 'countryCode':
        return formatCountry(String(value));
      case 'sourceLang':
        return formatLanguage(String(value));
      case 'shootingDirection':
        return `${t(`spots.compass.${findCompassPoint(Number(value))}`)} (${value}°)`;
      default:
        return String(value);
    }
  }

  // `lat` stands for the whole pin.
  const fieldNames = revision.changedFields.filter((name) => name !== 'lng') as FieldName[];
  return fieldNames.map((name) => ({
    label: t(`spots.fields.${name === 'lat' ? 'position' : name}`),
    before: formatValue(name, revision.before),
    after: formatValue(name, revision.after),
  }));
}
