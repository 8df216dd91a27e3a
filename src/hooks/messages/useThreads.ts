import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createThreadQuery, openThread, threadListQuery } from '@/api/messages';
import { showFailureToast } from '@/hooks/common/showFailureToast';

export function useThreadList() {
  return useInfiniteQuery(threadListQuery);
}

export function useThread(threadId: string) {
  return useQuery(createThreadQuery(threadId));
}

/** Shows the chat with a user, creating its thread if there is none. */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: openThread,
    onSuccess(thread) {
      queryClient.setQueryData(createThreadQuery(thread.id).queryKey, thread);
      navigation.navigate('Chat', { threadId: thread.id });
    },
    onError: showFailureToast,
  });
}
