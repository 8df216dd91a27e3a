import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createThreadQuery, openThread, threadListQuery } from '@/api/messages';
import { describeError } from '@/i18n/errorMessages';
import { showToast } from '@/stores/feedbackStore';

export function useThreadList() {
  return useInfiniteQuery(threadListQuery);
}

export function useThread(threadId: string) {
  return useQuery(createThreadQuery(threadId));
}

export function useOpenThread() {
  const queryCache = useQueryClient();
  return useMutation({
    mutationFn: openThread,
    onSuccess: (thread) => queryCache.setQueryData(createThreadQuery(thread.id).queryKey, thread),
    onError: (error) => showToast(describeError(error)),
  });
}
