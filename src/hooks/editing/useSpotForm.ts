import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { createSpot, editSpot } from '@/api/spotEditing';
import { spotDetailQuery, spotKeys } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { showToast } from '@/stores/feedbackStore';

import {
  createFormValues,
  selectChangedValues,
  spotFormSchema,
  type SpotFormOutput,
  type SpotFormValues,
} from './spotFormSchema';
import { useInvalidateSpots } from './useInvalidateSpots';

export type SpotForm = UseFormReturn<SpotFormValues, unknown, SpotFormOutput>;

async function saveSpot(draftId: string, { baseSpot, position, ...values }: SpotFormOutput) {
  const fields = { ...values, ...position };
  // A repeated create returns the first attempt's spot, so later changes follow as an edit.
  const storedSpot = baseSpot ?? (await createSpot({ id: draftId, ...fields }));
  const changes = selectChangedValues(fields, storedSpot);
  if (!baseSpot && Object.keys(changes).length === 0) return storedSpot;
  return editSpot(storedSpot.id, { baseRevision: storedSpot.revision, ...changes });
}

/** The form of a new spot, or of an edit of `spot`. */
export function useSpotForm(spot: Schemas['SpotDetail'] | null) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const invalidateSpots = useInvalidateSpots();
  const { form, draftId, ...draft } = useDraftForm({
    formKey: spot ? `spot:${spot.id}` : 'spot',
    schema: spotFormSchema,
    initialValues: createFormValues(spot, i18n.language),
  });

  /** Moves the edit onto the newest revision and keeps the user's changes, so that it can be resent. */
  async function rebaseEdit(baseSpot: Schemas['SpotDetail'], conflicts: string[]): Promise<void> {
    const newestSpot = await queryClient.fetchQuery({
      ...spotDetailQuery(baseSpot.id),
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

  async function submitValues(values: SpotFormOutput): Promise<void> {
    Keyboard.dismiss();
    try {
      const savedSpot = await saveSpot(draftId, values);
      draft.deleteDraft();
      invalidateSpots();
      queryClient.setQueryData(spotKeys.detail(savedSpot.id), savedSpot);
      showToast(t(spot ? 'editing.saved' : 'editing.published'));
      if (!navigation.isFocused()) return;
      if (spot) navigation.goBack();
      else navigation.dispatch(StackActions.replace('SpotDetail', { spotId: savedSpot.id }));
    } catch (error) {
      showSubmitError(form, error);
      if (values.baseSpot && error instanceof ApiError && error.code === 'edit_conflict') {
        await rebaseEdit(values.baseSpot, Object.keys(error.fields)).catch((rebaseError) =>
          showSubmitError(form, rebaseError),
        );
      }
    }
  }

  const submitForm = form.handleSubmit(submitValues, () =>
    showToast(t('common.errors.invalid_input')),
  );
  return { form, draft, submitForm };
}
