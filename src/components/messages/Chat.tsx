import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { BottomBar } from '@/components/layout/BottomBar';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MenuButton } from '@/components/ui/MenuButton';
import { Notice } from '@/components/ui/Notice';
import { useBlockActions } from '@/hooks/accounts/useBlockActions';
import { usePushRegistration } from '@/hooks/messages/usePushRegistration';
import { useThread } from '@/hooks/messages/useThreads';

import { ChatSkeleton } from './ChatSkeleton';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

function PeerHeader({ peer }: { peer: Schemas['UserSummary'] }) {
  const actions = useBlockActions(peer);
  return (
    <ScreenHeader title={<AuthorRow user={peer} />}>
      <MenuButton title={peer.displayName} actions={actions} />
    </ScreenHeader>
  );
}

export function Chat({ threadId, accountId }: { threadId: string; accountId: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  usePushRegistration();
  return (
    <QueryScreen query={useThread(threadId)} skeleton={<ChatSkeleton />}>
      {(thread) => (
        <Screen>
          {thread.peer ? (
            <PeerHeader peer={thread.peer} />
          ) : (
            <ScreenHeader title={t('messages.deletedAccount')} />
          )}
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, whose inset BottomBar includes.
            keyboardVerticalOffset={-insets.bottom}
            style={{ flex: 1 }}
          >
            <View className="flex-1 border-t border-border">
              <MessageList thread={thread} />
            </View>
            <BottomBar>
              {thread.canSend ? (
                <MessageComposer threadId={threadId} senderId={accountId} />
              ) : (
                <Notice
                  icon={MessageCircleOff}
                  iconColor="textMuted"
                  text={t('messages.errors.recipient_unavailable')}
                />
              )}
            </BottomBar>
          </KeyboardAvoidingView>
        </Screen>
      )}
    </QueryScreen>
  );
}
