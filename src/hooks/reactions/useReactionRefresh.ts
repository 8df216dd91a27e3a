import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { releaseReactions } from '@/stores/reactionStore';

/** On return to the foreground, shows the likes and saves that changed on another device. */
export function useReactionRefresh(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const refetchAll = () => queryClient.invalidateQueries({}, { throwOnError: true });
    return focusManager.subscribe((isFocused) => {
      // After a failed refetch the entries stay, and the next return tries again.
      if (isFocused) releaseReactions(refetchAll).catch(() => undefined);
    });
  }, [queryClient]);
}
