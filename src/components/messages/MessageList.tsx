import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView } from 'react-native';

import type { Schemas } from '@/api/types';
import { InlineError } from '@/components/layout/InlineError';
import { LoadError } from '@/components/layout/LoadError';
import { StateMessage } from '@/components/ui/StateMessage';
import { useChatMessages } from '@/hooks/messages/useChatMessages';
import { useTheme } from '@/theme/theme';
import { GUTTER } from '@/theme/tokens';

import { ChatSkeleton } from './ChatSkeleton';
import { MessageBubble } from './MessageBubble';

/** A new message scrolls into view only for a reader within this distance of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ thread }: { thread: Schemas['ThreadDetail'] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { query, rows } = useChatMessages(thread);
  const listRef = useRef<FlatList>(null);
  const peerName = thread.peer?.displayName ?? t('messages.deletedAccount');

  const sendingId = rows[0]?.message.status === 'sending' ? rows[0].message.id : null;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  function loadOlderPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderEmptyState() {
    if (query.error) return <LoadError error={query.error} onRetry={query.refetch} />;
    if (query.isPending) return <ChatSkeleton />;
    return (
      <StateMessage
        icon={MessageCircle}
        title={t('messages.noMessagesTitle', { name: peerName })}
        message={t('messages.noMessagesMessage')}
      />
    );
  }

  function renderOlderPageState() {
    if (query.isFetchingNextPage || query.isPending) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          className="py-4"
          color={colors.textMuted}
        />
      );
    }
    if (query.isFetchNextPageError) {
      return <InlineError error={query.error} onRetry={query.fetchNextPage} />;
    }
    return query.isLoadingError ? (
      <InlineError error={query.error} onRetry={query.refetch} />
    ) : null;
  }

  if (rows.length === 0) return <ScrollView className="flex-1">{renderEmptyState()}</ScrollView>;
  // FlashList 2.0 has no inverted mode, which keeps the newest message above the keyboard.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item }) => <MessageBubble {...item} peerName={peerName} />}
      ListFooterComponent={renderOlderPageState()}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
      initialNumToRender={20}
      onEndReached={loadOlderPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
    />
  );
}
