import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { inboxKeys } from '@/api/messages';
import { openMessageSocket } from '@/api/messageSocket';
import { useAccount } from '@/hooks/accounts/useAccount';
import { i18n } from '@/i18n/i18n';
import { navigationRef } from '@/navigation/RootStack';
import { useServices } from '@/services/services';
import { useAccountStore } from '@/stores/accountStore';

import { insertMessage, refreshThreads, restartQueries } from './inboxCache';

function isChatOnScreen(threadId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return focusManager.isFocused() && route?.name === 'Chat' && route.params.threadId === threadId;
}

/** Keeps the signed-in user's socket open, and applies its events to the cache and to push. */
export function useMessageSocket(): void {
  const queryClient = useQueryClient();
  const { push } = useServices();
  const token = useAccountStore((state) => state.token);
  const accountId = useAccount()?.id;

  useEffect(() => {
    if (!token) return;
    const refreshInbox = () => void restartQueries(queryClient, inboxKeys.all);
    return openMessageSocket(token, {
      // Events are not replayed, so whatever was missed arrives by REST.
      onConnect: refreshInbox,
      // The requests get 401, which signs the user out.
      onUnauthenticated: refreshInbox,
      onMessage: (message) => void insertMessage(queryClient, message),
      onRead({ threadId, readerId }) {
        refreshThreads(queryClient);
        if (readerId === accountId) void push.dismiss(threadId);
      },
      async onNotification(event) {
        if (event.kind !== 'follow_dm') {
          void restartQueries(queryClient, inboxKeys.notifications);
          void restartQueries(queryClient, inboxKeys.unreadCounts);
        } else if (!isChatOnScreen(event.threadId)) {
          if (focusManager.isFocused()) await push.register();
          const body = event.text ?? i18n.t('messages.photo');
          await push.onReceive({ threadId: event.threadId, title: event.senderName, body });
        }
      },
    });
  }, [token, accountId, queryClient, push]);
}
