import { useQueryClient } from '@tanstack/react-query';

import { collectionKeys } from '@/api/collections';
import { saveKeys } from '@/api/reactions';
import { spotKeys } from '@/api/spots';
import { userKeys } from '@/api/users';
import { workKeys } from '@/api/works';

/** Returns a function that refetches what a changed work affects: lists, covers and counts. */
export function useInvalidateWorks(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const keys of [workKeys, spotKeys, collectionKeys, saveKeys, userKeys]) {
      void queryClient.invalidateQueries({ queryKey: keys.all });
    }
  };
}
