import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/lib/api/connectivity';
import { colors, readableColumn, spacing } from '@/lib/theme';

import { Button } from './button';
import { PullToRefresh } from './pull-to-refresh';
import { QueryContent, StaleDataBanner } from './query-content';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (item: Item) => ReactElement;
  /** An EmptyState. */
  empty: ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** `header` holds items of its own, so a list that is empty or has failed needs no full state. */
  hasHeaderItems?: boolean;
  /** Replaces refetching `query` on a pull. */
  onRefresh?: () => Promise<unknown>;
}

/** A FlashList of a cursor-paged query, with its loading, error, empty and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  hasHeaderItems,
  onRefresh,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasContent = query.data !== undefined || hasHeaderItems;
  const isStale = hasContent && (!isOnline || query.isRefetchError || query.isLoadingError);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data?.pages.flatMap((page) => page.items) ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // A new first item must push the others down, not appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh ?? query.refetch} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header || isStale ? (
          <View style={styles.item}>
            {isStale && <StaleDataBanner query={query} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        hasHeaderItems ? null : <QueryContent query={query}>{() => empty}</QueryContent>
      }
      ListFooterComponent={
        <View style={[styles.item, { paddingBottom: bottom }]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {query.isFetchNextPageError && (
            <Button label={t('common.retry')} variant="secondary" onPress={loadNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  item: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
});
