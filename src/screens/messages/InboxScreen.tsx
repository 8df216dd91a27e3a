import { Inbox } from '@/components/messages/Inbox';
import { SignedOutInbox } from '@/components/messages/SignedOutInbox';
import { useAccount } from '@/hooks/accounts/useAccount';

export function InboxScreen() {
  return useAccount() ? <Inbox /> : <SignedOutInbox />;
}
