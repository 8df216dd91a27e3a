import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Schemas } from '@/api/types';
import { createWork, updateWork, workKeys } from '@/api/works';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { usePublishWithMedia } from '@/hooks/media/usePublishWithMedia';
import { formatParameterTexts } from '@/lib/works/parameterTexts';
import { showToast } from '@/stores/feedbackStore';

import { useInvalidateWorks } from './useInvalidateWorks';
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
async function publishWork(id: string, mediaIds: string[], fields: Schemas['WorkUpdate']) {
  const work = await createWork({ id, mediaIds, ...fields });
  const storedFields: Record<string, unknown> = work;
  const isCurrent = Object.entries(fields).every(([name, value]) => storedFields[name] === value);
  return isCurrent ? work : updateWork(id, fields);
}

export function useWorkForm(source: WorkFormSource) {
  const { work } = source;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const invalidateWorks = useInvalidateWorks();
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
    if (!work) return publishWithMedia(media, (mediaIds) => publishWork(draftId, mediaIds, fields));
    // The form shows no spot while the linked one is hidden; that link must survive the edit.
    return updateWork(work.id, spot?.id === work.spot?.id ? texts : fields);
  }

  async function submitValues(values: WorkFormOutput): Promise<void> {
    Keyboard.dismiss();
    try {
      const savedWork = await saveWork(values);
      draft.deleteDraft();
      invalidateWorks();
      queryClient.setQueryData(workKeys.detail(savedWork.id), savedWork);
      showToast(t(work ? 'works.form.saved' : 'works.form.published'));
      // Uploads can outlast the screen.
      if (!navigation.isFocused()) return;
      if (work) navigation.goBack();
      else navigation.dispatch(StackActions.replace('WorkDetail', { workId: savedWork.id }));
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  const submitForm = form.handleSubmit(submitValues, (errors) =>
    showToast(errors.media?.message ?? t('common.errors.invalid_input')),
  );
  return { form, draft, submitForm };
}
