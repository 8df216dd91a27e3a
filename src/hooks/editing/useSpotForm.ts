import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isRemovedError } from '@/api/ApiError';
import { createSpot, editSpot } from '@/api/spotEditing';
import { createSpotDetailQuery, spotKeys } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useDraftSubmit } from '@/hooks/forms/useDraftSubmit';
import { hasChangedValues, selectChangedValues } from '@/lib/changedValues';
import { showToast } from '@/stores/feedbackStore';

import {
  createFormValues,
  spotFormSchema,
  type SpotFormOutput,
  type SpotFormValues,
} from './spotFormSchema';

export type SpotForm = UseFormReturn<SpotFormValues, unknown, SpotFormOutput>;

/** A repeated create returns the first attempt's spot, so later changes follow as an edit. */
async function saveSpot(draftId: string, { baseSpot, position, ...values }: SpotFormOutput) {
  const fields = { ...values, ...position };
  const storedSpot =
    baseSpot ??
    (await createSpot({ id: draftId, ...fields }).catch((error: unknown) => {
      // The first attempt's spot was deleted since, and its tombstone keeps the id.
      if (!isRemovedError(error)) throw error;
      return createSpot(fields);
    }));
  if (!baseSpot && !hasChangedValues(fields, storedSpot)) return storedSpot;
  const changes = selectChangedValues(fields, storedSpot);
  return editSpot(storedSpot.id, { baseRevision: storedSpot.revision, ...changes });
}

/** The form of a new spot, or of an edit of `spot`. */
export function useSpotForm(spot: Schemas['SpotDetail'] | null) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { form, draftId, ...draft } = useDraftForm({
    formKey: spot ? `spot:${spot.id}` : 'spot',
    schema: spotFormSchema,
    initialValues: createFormValues(spot, i18n.language),
  });

  /** Moves the edit onto the newest revision and keeps the user's changes, so that it can be resent. */
  async function rebaseEdit(baseSpot: Schemas['SpotDetail'], conflicts: string[]): Promise<void> {
    const newestSpot = await queryClient.fetchQuery({
      ...createSpotDetailQuery(baseSpot.id),
      staleTime: 0,
    });
    const userChanges = selectChangedValues(
      form.getValues(),
      createFormValues(baseSpot, i18n.language),
    );
    const newestValues = createFormValues(newestSpot, i18n.language);
    form.reset({ ...newestValues, ...userChanges });
    for (const conflict of conflicts) {
      const name = (conflict in newestValues ? conflict : 'position') as keyof SpotFormValues;
      const text = newestValues[name];
      const message =
        typeof text === 'string'
          ? t('editing.conflictWithText', { text })
          : t('editing.errors.edit_conflict');
      form.setError(name, { message });
    }
  }

  const submitValues = useDraftSubmit({
    deleteDraft: draft.deleteDraft,
    saveResource: (values: SpotFormOutput) => saveSpot(draftId, values),
    successMessage: t(spot ? 'editing.saved' : 'editing.published'),
    getDetailKey: spotKeys.detail,
    closeForm({ id }) {
      if (spot) navigation.goBack();
      else navigation.dispatch(StackActions.replace('SpotDetail', { spotId: id }));
    },
    async onError(error, { baseSpot }) {
      showSubmitError(form, error);
      if (baseSpot && hasErrorCode(error, 'edit_conflict')) {
        await rebaseEdit(baseSpot, Object.keys(error.fields)).catch(showFailureToast);
      }
    },
  });

  const submitForm = form.handleSubmit(submitValues, () =>
    showToast(t('common.errors.invalid_input')),
  );
  return { form, draft, submitForm };
}
