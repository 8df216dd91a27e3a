import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { createWork, updateWork, workKeys } from '@/api/works';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useDraftSubmit } from '@/hooks/forms/useDraftSubmit';
import { usePublishWithMedia } from '@/hooks/media/usePublishWithMedia';
import { hasChangedValues } from '@/lib/changedValues';
import { formatParameterTexts } from '@/lib/works/parameterTexts';
import { showToast } from '@/stores/feedbackStore';

import { workCreateSchema, workEditSchema, type WorkFormOutput } from './workFormSchema';

export interface WorkFormSource {
  /** The work to edit. */
  work?: Schemas['WorkDetail'];
  /** The spot to which a new work starts linked. */
  spot?: Schemas['LinkedSpot'];
}

function getFormKey({ work, spot }: WorkFormSource): string {
  if (work) return `work:${work.id}`;
  return spot ? `work-at-spot:${spot.id}` : 'work';
}

/** A repeated create returns the first attempt's work, so later changes need an update. */
async function publishWork(id: string, fields: Omit<Schemas['WorkCreate'], 'id'>) {
  const work = await createWork({ id, ...fields });
  const storedFields = { ...work, mediaIds: work.media.map((media) => media.id) };
  return hasChangedValues(fields, storedFields) ? updateWork(id, fields) : work;
}

export function useWorkForm(source: WorkFormSource) {
  const { work } = source;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishWithMedia = usePublishWithMedia();
  const { form, draftId, ...draft } = useDraftForm({
    formKey: getFormKey(source),
    schema: work ? workEditSchema : workCreateSchema,
    initialValues: {
      media: [],
      spot: work?.spot ?? source.spot ?? null,
      caption: work?.caption ?? '',
      processing: work?.processing ?? '',
      ...formatParameterTexts(work ?? {}),
    },
  });

  function saveWork({ media, spot, ...texts }: WorkFormOutput) {
    const fields = { ...texts, spotId: spot?.id ?? null };
    if (!work)
      return publishWithMedia(media, (mediaIds) => publishWork(draftId, { ...fields, mediaIds }));
    // The form shows no spot while the linked one is hidden; that link must survive the edit.
    return updateWork(work.id, spot?.id === work.spot?.id ? texts : fields);
  }

  const submitValues = useDraftSubmit({
    deleteDraft: draft.deleteDraft,
    saveResource: saveWork,
    successMessage: t(work ? 'works.form.saved' : 'works.form.published'),
    getDetailKey: workKeys.detail,
    closeForm({ id }) {
      if (work) navigation.goBack();
      else navigation.dispatch(StackActions.replace('WorkDetail', { workId: id }));
    },
    onError: (error) => showSubmitError(form, error),
  });

  const submitForm = form.handleSubmit(submitValues, (errors) =>
    showToast(errors.media?.message ?? t('common.errors.invalid_input')),
  );
  return { form, draft, submitForm };
}
