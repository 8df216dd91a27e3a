import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError } from '@/api/ApiError';
import { collectionDetailQuery, createCollection, updateCollection } from '@/api/collections';
import type { Schemas } from '@/api/types';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { createTextSchema } from '@/i18n/validation';
import { mergeItemIds, type ItemPreview } from '@/lib/collections/items';
import { showToast } from '@/stores/feedbackStore';

import { invalidateCollections } from './invalidateCollections';
import { useItemPreview } from './useItemPreview';

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;

const schema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH, 2),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  itemKind: z.enum(['spot', 'work']),
  items: z.array(z.custom<ItemPreview>()),
  /** The collection's items when the draft began. */
  baseItemIds: z.array(z.string()),
});

type Values = z.infer<typeof schema>;

export interface CollectionFormOptions {
  /** The collection to edit. */
  collection?: Schemas['CollectionDetail'];
  /** The first item of a new collection. */
  initialItem?: ItemPreview;
  onSaved: (collection: Schemas['CollectionDetail']) => void;
}

export function useCollectionForm({ collection, initialItem, onSaved }: CollectionFormOptions) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const createPreview = useItemPreview();
  const subjectId = collection?.id ?? initialItem?.id;
  const storedItems = collection ? [...collection.spots, ...collection.works] : [];
  const draft = useDraftForm<Values, Values>({
    formKey: subjectId ? `collection:${subjectId}` : 'collection',
    schema,
    initialValues: {
      title: collection?.title ?? '',
      description: collection?.description ?? '',
      itemKind: collection?.itemKind ?? (initialItem?.spotType === null ? 'work' : 'spot'),
      items: initialItem ? [initialItem] : storedItems.map(createPreview),
      baseItemIds: collection?.itemIds ?? [],
    },
  });
  const { form } = draft;

  async function saveCollection({ title, description, itemKind, items, baseItemIds }: Values) {
    const itemIds = items.map((item) => item.id);
    if (!collection) {
      return createCollection({ id: draft.draftId, title, description, itemKind, itemIds });
    }
    const current = await queryClient.fetchQuery({
      ...collectionDetailQuery(collection.id),
      staleTime: 0,
    });
    return updateCollection(collection.id, {
      title,
      description,
      itemIds: mergeItemIds(itemIds, baseItemIds, current.itemIds),
    });
  }

  function handleError(error: Error): void {
    if (error instanceof ApiError && error.code === 'unknown_item') {
      const availableItems = form.getValues('items').filter(({ id }) => !(id in error.fields));
      form.setValue('items', availableItems);
      showToast(t('social.form.removedItems'));
    } else {
      showSubmitError(form, error);
    }
  }

  const mutation = useMutation({
    mutationFn: saveCollection,
    onSuccess: (savedCollection) => {
      draft.deleteDraft();
      queryClient.setQueryData(collectionDetailQuery(savedCollection.id).queryKey, savedCollection);
      void invalidateCollections(queryClient);
    },
    onError: handleError,
  });

  return {
    form,
    draft,
    isSubmitting: mutation.isPending,
    submitForm: form.handleSubmit((values) => mutation.mutate(values, { onSuccess: onSaved })),
  };
}
