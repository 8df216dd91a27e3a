import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Page } from '@/api/types';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';
import { useRefreshControl } from '@/hooks/common/useRefreshControl';
import { useTheme } from '@/theme/theme';
import { GUTTER } from '@/theme/tokens';

import { InlineError } from './InlineError';
import { LoadError } from './LoadError';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Scrolls with the list, and spans the screen's whole width. */
  header?: ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** The space between the screen's edges and the items. */
  sidePadding?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A cursor-paged list with its loading, empty and error states, and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  skeleton,
  emptyState,
  sidePadding = GUTTER,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);
  // An item can return on a later page when its sort key changes between two requests.
  const items = useMemo(() => {
    const loadedItems = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(loadedItems.map((item) => [item.id, item])).values()];
  }, [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderEmptyList(): ReactElement {
    if (query.error) return <LoadError error={query.error} onRetry={query.refetch} />;
    return query.isPending ? skeleton : emptyState;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          className="py-4"
          color={colors.textMuted}
        />
      );
    }
    if (!query.isFetchNextPageError) return null;
    return <InlineError error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        header && <View style={{ marginHorizontal: -sidePadding }}>{header}</View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={{ paddingHorizontal: sidePadding, paddingBottom }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // FlashList would otherwise keep the old first row in view and hide a new item above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
