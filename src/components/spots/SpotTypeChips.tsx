import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { SPOT_TYPES, spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

interface SpotTypeChipsProps {
  /** Empty means every type. */
  value: Schemas['SpotType'][];
  onChange: (types: Schemas['SpotType'][]) => void;
}

/** "All" and a chip for each type, for a `ChipRow` or a `ChipGroup`. */
export function SpotTypeChips({ value, onChange }: SpotTypeChipsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Chip label={t('common.all')} isSelected={value.length === 0} onPress={() => onChange([])} />
      {SPOT_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`spots.types.${type}`)}
          icon={spotTypeIcons[type]}
          iconTint={spotTypeColors[type]}
          isSelected={value.includes(type)}
          onPress={() =>
            onChange(
              value.includes(type) ? value.filter((other) => other !== type) : [...value, type],
            )
          }
        />
      ))}
    </>
  );
}
