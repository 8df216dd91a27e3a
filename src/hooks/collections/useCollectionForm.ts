import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '@/api/ApiError';
import {
  collectionKeys,
  createCollection,
  createCollectionDetailQuery,
  deleteCollection,
  updateCollection,
} from '@/api/collections';
import type { Schemas } from '@/api/types';
import { showSubmitError } from '@/hooks/forms/showSubmitError';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useDraftSubmit } from '@/hooks/forms/useDraftSubmit';
import { createTextSchema } from '@/i18n/validation';
import { hasChangedValues } from '@/lib/changedValues';
import { mergeItemIds, type ItemPreview } from '@/lib/collections/items';
import { showToast } from '@/stores/feedbackStore';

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

/** A repeated create returns the first attempt's collection, so later changes need an update. */
async function publishCollection(id: string, fields: Omit<Schemas['CollectionCreate'], 'id'>) {
  const collection = await createCollection({ id, ...fields });
  const { itemKind, ...editableFields } = fields;
  if (itemKind !== collection.itemKind) {
    await deleteCollection(id);
    return createCollection({ id, ...fields });
  }
  return hasChangedValues(editableFields, collection)
    ? updateCollection(id, editableFields)
    : collection;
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
      return publishCollection(draft.draftId, { title, description, itemKind, itemIds });
    }
    const current = await queryClient.fetchQuery({
      ...createCollectionDetailQuery(collection.id),
      staleTime: 0,
    });
    return updateCollection(collection.id, {
      title,
      description,
      itemIds: mergeItemIds(itemIds, baseItemIds, current.itemIds),
    });
  }

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'unknown_item')) {
      const availableItems = form.getValues('items').filter(({ id }) => !(id in error.fields));
      form.setValue('items', availableItems);
      showToast(t('social.form.removedItems'));
    } else {
      showSubmitError(form, error);
    }
  }

  const submitValues = useDraftSubmit({
    deleteDraft: draft.deleteDraft,
    saveResource: saveCollection,
    getDetailKey: collectionKeys.detail,
    closeForm: onSaved,
    onError: handleError,
  });

  return {
    form,
    draft,
    isSubmitting: form.formState.isSubmitting,
    submitForm: form.handleSubmit(submitValues),
  };
}
