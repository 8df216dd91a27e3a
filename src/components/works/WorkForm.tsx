import { useTranslation } from 'react-i18next';

import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { useWorkForm, type WorkFormSource } from '@/hooks/works/useWorkForm';
import { MAX_WORK_TEXT_LENGTH } from '@/hooks/works/workFormSchema';

import { CameraFields } from './CameraFields';
import { SpotLinkField } from './SpotLinkField';
import { WorkMediaField } from './WorkMediaField';

export function WorkForm({ work, spot }: WorkFormSource) {
  const { t } = useTranslation();
  const { form, draft, submitForm } = useWorkForm({ work, spot });
  return (
    <DraftFormScreen
      title={t(work ? 'works.form.editTitle' : 'works.form.createTitle')}
      submitLabel={work && t('common.form.saveChanges')}
      draft={draft}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={() => void submitForm()}
    >
      {!work && <WorkMediaField form={form} />}
      <FormTextField
        control={form.control}
        name="caption"
        label={t('works.fields.caption')}
        placeholder={t('works.form.captionPlaceholder')}
        characterLimit={MAX_WORK_TEXT_LENGTH}
        multiline
      />
      <SpotLinkField control={form.control} />
      <CameraFields control={form.control} />
      <FormTextField
        control={form.control}
        name="processing"
        label={t('works.fields.processing')}
        placeholder={t('works.form.processingPlaceholder')}
        characterLimit={MAX_WORK_TEXT_LENGTH}
        multiline
      />
    </DraftFormScreen>
  );
}
