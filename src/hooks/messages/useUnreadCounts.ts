import { useQuery } from '@tanstack/react-query';

import { unreadCountsQuery } from '@/api/messages';
import type { Schemas } from '@/api/types';
import { useAccount } from '@/hooks/accounts/useAccount';

const NO_UNREAD = { messages: 0, system: 0, interactions: 0 };

export function useUnreadCounts(): Schemas['UnreadCounts'] {
  const isSignedIn = useAccount() !== null;
  const { data } = useQuery({ ...unreadCountsQuery, enabled: isSignedIn });
  return isSignedIn && data ? data : NO_UNREAD;
}
