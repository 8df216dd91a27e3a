import { useMutation, useQueryClient } from '@tanstack/react-query';

import { setCollectionItem } from '@/api/collections';
import type { Schemas } from '@/api/types';
import { describeError } from '@/i18n/errorMessages';
import { showToast } from '@/stores/feedbackStore';

import { invalidateCollections } from './invalidateCollections';

/** Whether `choice` contains the item. A change shows at once, and reverts if it fails. */
export function useCollectionMembership(choice: Schemas['CollectionChoice'], itemId: string) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // Mutations of one scope run in turn, so that the last tap wins.
    scope: { id: `collection:${choice.id}` },
    mutationFn: (isIncluded: boolean) => setCollectionItem(choice.id, itemId, isIncluded),
    onSuccess: () => invalidateCollections(queryClient),
    onError: (error) => showToast(describeError(error)),
  });
  const isIncluded = mutation.isPending ? mutation.variables : choice.containsItem;
  return {
    isIncluded,
    itemCount: choice.itemCount + Number(isIncluded) - Number(choice.containsItem),
    toggleMembership: () => mutation.mutate(!isIncluded),
  };
}
