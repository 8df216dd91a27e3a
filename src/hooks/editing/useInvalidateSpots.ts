import { useQueryClient } from '@tanstack/react-query';

import { collectionKeys } from '@/api/collections';
import { saveKeys } from '@/api/reactions';
import { spotKeys } from '@/api/spots';
import { userKeys } from '@/api/users';
import { workKeys } from '@/api/works';

/** Returns a function that refreshes every screen on which a spot can appear. */
export function useInvalidateSpots(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const keys of [spotKeys, workKeys, collectionKeys, saveKeys, userKeys]) {
      void queryClient.invalidateQueries({ queryKey: keys.all });
    }
  };
}
