import { useMessageSocket } from '@/hooks/messages/useMessageSocket';
import { usePushNavigation } from '@/hooks/messages/usePushNavigation';

/** Render after the navigator, which must be mounted when a cold start opens a push. */
export function MessagingConnection() {
  useMessageSocket();
  usePushNavigation();
  return null;
}
