import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/accounts/useAccount';
import { SPOT_TEXT_LIMITS } from '@/hooks/editing/spotFormSchema';
import { useSpotForm } from '@/hooks/editing/useSpotForm';

import { DirectionField, LanguageField, TypeField } from './ChoiceFields';
import { LocationFields } from './LocationFields';

const INFO_FIELD_NAMES = [
  'description',
  'transport',
  'gearAdvice',
  'bestTime',
  'tips',
  'notes',
] as const;

export function SpotFormView({ spot }: { spot: Schemas['SpotDetail'] | null }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { form, draft, submitForm } = useSpotForm(spot);
  const { control } = form;
  const isSuggestion = spot !== null && spot.author.id !== account?.id;
  const editTitle = t(isSuggestion ? 'editing.suggestEdit' : 'editing.editSpot');
  return (
    <DraftFormScreen
      title={spot ? editTitle : t('editing.newSpot')}
      draft={draft}
      submitLabel={spot ? t('common.form.saveChanges') : undefined}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
    >
      {isSuggestion && <Notice icon={Info} text={t('editing.suggestionNotice')} />}
      <FormTextField
        control={control}
        name="name"
        label={t('spots.fields.name')}
        placeholder={t('editing.placeholders.name')}
        characterLimit={SPOT_TEXT_LIMITS.name}
      />
      <LocationFields form={form} isNewSpot={spot === null} />
      <TypeField control={control} />
      {INFO_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`spots.fields.${name}`)}
          placeholder={t(`editing.placeholders.${name}`)}
          characterLimit={SPOT_TEXT_LIMITS[name]}
          multiline
        />
      ))}
      <DirectionField control={control} />
      <LanguageField control={control} />
    </DraftFormScreen>
  );
}
