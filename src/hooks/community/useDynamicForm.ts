import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { createDynamic, deleteDynamic, dynamicKeys, type DynamicCategory } from '@/api/dynamics';
import { createReverseGeocodeQuery } from '@/api/geo';
import type { Schemas } from '@/api/types';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useDraftSubmit } from '@/hooks/forms/useDraftSubmit';
import { usePublishWithMedia } from '@/hooks/media/usePublishWithMedia';
import { describeError } from '@/i18n/errorMessages';
import { hasChangedValues } from '@/lib/changedValues';
import { isPastWallClock } from '@/lib/community/wallClock';
import { convertToCreateBody } from '@/lib/community/events';
import { resolveTimeZone } from '@/lib/solar/localTime';
import { showToast } from '@/stores/feedbackStore';

import { dynamicFormSchema, type DynamicFormValues } from './dynamicFormSchema';

const EMPTY_VALUES = { body: '', media: [], pin: null, date: null, time: null };

/** A repeated create returns the first attempt's dynamic, which an edited draft must replace. */
async function publishDynamic(body: Schemas['DynamicCreate']) {
  const dynamic = await createDynamic(body);
  if (!hasChangedValues(body, convertToCreateBody(dynamic))) return dynamic;
  await deleteDynamic(dynamic.id);
  return createDynamic(body);
}

export function useDynamicForm(initialCategory: DynamicCategory = 'news') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const publishWithMedia = usePublishWithMedia();
  const { form, draftId, ...draft } = useDraftForm({
    formKey: 'dynamic',
    schema: dynamicFormSchema,
    initialValues: { ...EMPTY_VALUES, category: initialCategory },
  });

  async function buildEventFields({ category, pin, date, time }: DynamicFormValues) {
    if (category !== 'event' || !pin) return {};
    const eventStart = `${date}T${time}`;
    const { timeZone } = await queryClient.fetchQuery(createReverseGeocodeQuery(pin));
    if (isPastWallClock(eventStart, resolveTimeZone({ timeZone, ...pin }))) {
      const code = 'start_in_past';
      const message = `eventStart ${eventStart} has passed in ${timeZone}`;
      throw new ApiError(null, { code, message, fields: { eventStart: code } });
    }
    return { eventStart, eventLat: pin.lat, eventLng: pin.lng };
  }

  const submitValues = useDraftSubmit({
    deleteDraft: draft.deleteDraft,
    async saveResource(values: DynamicFormValues) {
      const { category, body, media } = values;
      const fields = { id: draftId, category, body, ...(await buildEventFields(values)) };
      return publishWithMedia(media, (mediaIds) => publishDynamic({ ...fields, mediaIds }));
    },
    successMessage: t('community.form.published'),
    getDetailKey: dynamicKeys.detail,
    closeForm: ({ id }) =>
      navigation.dispatch(StackActions.replace('DynamicDetail', { dynamicId: id })),
    onError(error) {
      showSubmitError(form, error);
      if (error instanceof ApiError && 'eventStart' in error.fields) {
        form.setError('time', { message: describeError(error) });
      }
    },
  });

  const submitForm = form.handleSubmit(submitValues, () =>
    showToast(t('common.errors.invalid_input')),
  );
  return { form, draft, submitForm };
}
