import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useAccountStore } from '@/stores/accountStore';
import { setDraft, useDraftStore } from '@/stores/draftStore';

interface DraftFormOptions<Values, Output> {
  /** Names the draft: `spot` for a new spot, `spot:<id>` for an edit. */
  formKey: string;
  schema: ZodType<Output, Values>;
  /** Must survive a JSON round trip: use null and strings, not undefined and Date. */
  initialValues: Values;
}

/** A form whose values are stored on the device for the signed-in user as they change. */
export function useDraftForm<Values extends FieldValues, Output extends FieldValues>({
  formKey,
  schema,
  initialValues,
}: DraftFormOptions<Values, Output>) {
  // Fixed at mount, so that the text stays with its author if the token is revoked meanwhile.
  const [userId] = useState(() => useAccountStore.getState().account?.id ?? '');
  const [storedDraft] = useState(() => useDraftStore.getState().draftsByUser[userId]?.[formKey]);
  const [draftId] = useState(() => storedDraft?.id ?? randomUUID());
  const hasDraft = useDraftStore((state) => Boolean(state.draftsByUser[userId]?.[formKey]));
  const isDeletedRef = useRef(false);

  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...(storedDraft?.values ?? {}) } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isDeletedRef.current) setDraft(userId, formKey, { id: draftId, values });
        },
      }),
    [form, userId, formKey, draftId],
  );

  /** Call after publishing or discarding, just before leaving the screen. */
  function deleteDraft(): void {
    isDeletedRef.current = true;
    setDraft(userId, formKey, undefined);
  }

  return { form, draftId, hasDraft, deleteDraft };
}
