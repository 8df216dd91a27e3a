import type { MessagePush, PushService } from '@/services/push/types';

export function createFakePushService() {
  const pushesByThread = new Map<string, MessagePush>();
  let openListener: ((threadId: string) => void) | null = null;
  let launchThreadId: string | null = null;

  const service: PushService = {
    register: jest.fn(async () => {}),
    onReceive: async (push) => void pushesByThread.set(push.threadId, push),
    onOpen(listener) {
      openListener = listener;
      if (launchThreadId) listener(launchThreadId);
      launchThreadId = null;
      return () => (openListener = null);
    },
    dismiss: async (threadId) => void pushesByThread.delete(threadId),
    dismissAll: async () => pushesByThread.clear(),
  };

  return {
    ...service,
    listShownPushes: () => [...pushesByThread.values()],
    /** Opens a thread's push. Before the app has rendered, that is a cold start. */
    openPush(threadId: string): void {
      if (openListener) openListener(threadId);
      else launchThreadId = threadId;
    },
  };
}
