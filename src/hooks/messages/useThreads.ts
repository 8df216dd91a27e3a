import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createThreadQuery, openThread, threadListQuery } from '@/api/messages';
import { showErrorToast } from '@/hooks/common/showErrorToast';

export function useThreadList() {
  return useInfiniteQuery(threadListQuery);
}

export function useThread(threadId: string) {
  return useQuery(createThreadQuery(threadId));
}

/** Shows the chat with a user, creating its thread if there is none. */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryCache = useQueryClient();
  return useMutation({
    mutationFn: openThread,
    onSuccess(thread) {
      queryCache.setQueryData(createThreadQuery(thread.id).queryKey, thread);
      navigation.navigate('Chat', { threadId: thread.id });
    },
    onError: showErrorToast,
  });
}
