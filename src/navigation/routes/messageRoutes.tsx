import { ChatScreen } from '@/screens/messages/ChatScreen';
import { InboxScreen } from '@/screens/messages/InboxScreen';

import { RootStack } from '../RootStack';

export type MessageRoutes = {
  Inbox: undefined;
  Chat: { threadId: string };
};

export const messagePaths = {
  Inbox: 'inbox',
  Chat: 'threads/:threadId',
};

export const messageScreens = (
  <>
    <RootStack.Screen name="Inbox" component={InboxScreen} />
    <RootStack.Screen name="Chat" component={ChatScreen} />
  </>
);
