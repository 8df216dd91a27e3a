import { Chat } from '@/components/messages/Chat';
import { SignedOutInbox } from '@/components/messages/SignedOutInbox';
import { useAccount } from '@/hooks/accounts/useAccount';
import type { ScreenProps } from '@/navigation/types';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { threadId } = route.params;
  const account = useAccount();
  if (!account) return <SignedOutInbox />;
  // Opening a push while a chat is on top changes only `threadId`.
  return <Chat key={threadId} threadId={threadId} accountId={account.id} />;
}
