import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { SpotForm } from '@/hooks/editing/useSpotForm';
import { COMPASS_POINTS, DEGREES_PER_COMPASS_POINT, findCompassPoint } from '@/lib/compass';
import { NATIVE_NAMES } from '@/lib/translation/languageNames';
import { SPOT_TYPES, spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

type FieldProps = Pick<SpotForm, 'control'>;

export function TypeField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <FieldFrame label={t('spots.fields.type')} error={fieldState.error?.message}>
      <ChipGroup>
        {SPOT_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`spots.types.${type}`)}
            icon={spotTypeIcons[type]}
            iconTint={spotTypeColors[type]}
            isSelected={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function DirectionField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'shootingDirection' });
  const selectedPoint = field.value === null ? null : findCompassPoint(field.value);
  return (
    <FieldFrame
      label={t('spots.fields.shootingDirection')}
      hint={t('editing.directionHint')}
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {COMPASS_POINTS.map((point, index) => (
          <Chip
            key={point}
            label={t(`spots.compass.${point}`)}
            isSelected={point === selectedPoint}
            onPress={() =>
              field.onChange(point === selectedPoint ? null : index * DEGREES_PER_COMPASS_POINT)
            }
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function LanguageField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'sourceLang' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('spots.fields.sourceLang')}
        icon={Languages}
        value={formatLanguage(field.value)}
        hint={t('editing.languageHint')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('spots.fields.sourceLang')}
          options={Object.entries(NATIVE_NAMES).map(([value, label]) => ({
            value,
            label,
            description: formatLanguage(value),
          }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
