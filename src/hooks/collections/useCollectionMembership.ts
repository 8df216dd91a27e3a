import { useMutation, useQueryClient } from '@tanstack/react-query';

import { collectionKeys, setCollectionItem } from '@/api/collections';
import { saveKeys } from '@/api/reactions';
import type { Schemas } from '@/api/types';
import { showFailureToast } from '@/hooks/common/showFailureToast';

/** Whether `choice` contains the item. A change shows at once, and reverts if it fails. */
export function useCollectionMembership(choice: Schemas['CollectionChoice'], itemId: string) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // Mutations of one scope run in turn, so that the last tap wins.
    scope: { id: `collection:${choice.id}` },
    mutationFn: (isIncluded: boolean) => setCollectionItem(choice.id, itemId, isIncluded),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: saveKeys.all });
      // Awaited, so that the mutation stays pending until `choice` holds the new value.
      return queryClient.invalidateQueries({ queryKey: collectionKeys.all });
    },
    onError: showFailureToast,
  });
  const isIncluded = mutation.isPending ? mutation.variables : choice.containsItem;
  return {
    isIncluded,
    itemCount: choice.itemCount + Number(isIncluded) - Number(choice.containsItem),
    toggleMembership: () => mutation.mutate(!isIncluded),
  };
}
