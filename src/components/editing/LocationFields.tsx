import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { PinField } from '@/components/map/PinField';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatters } from '@/hooks/common/useFormatters';
import { SPOT_TEXT_LIMITS } from '@/hooks/editing/spotFormSchema';
import { useRegionLookup } from '@/hooks/editing/useRegionLookup';
import type { SpotForm } from '@/hooks/editing/useSpotForm';
import { listCountries } from '@/lib/editing/countries';

import { ExistingSpotsNotice } from './ExistingSpotsNotice';

export function LocationFields({ form, isNewSpot }: { form: SpotForm; isNewSpot: boolean }) {
  const { t, i18n } = useTranslation();
  const { formatCountry } = useFormatters();
  const { control } = form;
  const position = useController({ control, name: 'position' });
  const country = useController({ control, name: 'countryCode' });
  const { movePin, isLookingUp, needsManualRegion } = useRegionLookup(form);
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  return (
    <>
      <PinField
        label={t('spots.fields.position')}
        value={position.field.value}
        error={position.fieldState.error?.message}
        onChange={movePin}
      />
      {position.field.value && (
        <>
          {isNewSpot && <ExistingSpotsNotice position={position.field.value} />}
          <SelectField
            label={t('spots.fields.countryCode')}
            icon={Globe}
            value={country.field.value && formatCountry(country.field.value)}
            placeholder={t(isLookingUp ? 'editing.lookingUpRegion' : 'editing.chooseCountry')}
            hint={needsManualRegion ? t('editing.manualRegion') : undefined}
            error={country.fieldState.error?.message}
            onPress={() => setIsCountrySheetOpen(true)}
          />
          <FormTextField
            control={control}
            name="region"
            label={t('spots.fields.region')}
            characterLimit={SPOT_TEXT_LIMITS.region}
          />
        </>
      )}
      {isCountrySheetOpen && (
        <OptionSheet
          title={t('spots.fields.countryCode')}
          options={listCountries(i18n.language)}
          value={country.field.value}
          onSelect={country.field.onChange}
          onClose={() => setIsCountrySheetOpen(false)}
        />
      )}
    </>
  );
}
