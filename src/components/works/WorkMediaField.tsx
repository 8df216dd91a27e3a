import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MediaField } from '@/components/media/MediaField';
import {
  MAX_WORK_IMAGE_COUNT,
  type WorkFormOutput,
  type WorkFormValues,
} from '@/hooks/works/workFormSchema';
import type { DraftMedia } from '@/lib/media/draftMedia';
import { listPrefillChanges } from '@/lib/works/parameterTexts';

/** The media field, which also prefills the camera parameters from EXIF data. */
export function WorkMediaField({
  form,
}: {
  form: UseFormReturn<WorkFormValues, unknown, WorkFormOutput>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'media' });

  function changeMedia(media: DraftMedia[]): void {
    const values = form.getValues();
    for (const [name, text] of listPrefillChanges(values, values.media, media)) {
      form.setValue(name, text);
    }
    field.onChange(media);
  }

  return (
    <MediaField
      label={t('works.fields.media')}
      value={field.value}
      error={fieldState.error?.message}
      maxImageCount={MAX_WORK_IMAGE_COUNT}
      allowsVideo
      onChange={changeMedia}
    />
  );
}
