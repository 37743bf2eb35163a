import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import type { PagedQuery } from '@/hooks/useLocalQuery';

import { QueryResult } from './QueryResult';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** Repeats the request until it takes effect: a refetch absorbs it, and a change cancels it. */
export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  let result = query;
  while (result.hasNextPage && !result.error && result.data?.length === query.data?.length) {
    result = await query.fetchNextPage({ cancelRefetch: false });
  }
}

/** A full-screen list of cards that loads further pages as it scrolls. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  const { tabContentPadding } = useBottomLayout();

  return (
    <QueryResult query={query}>
      {(items) =>
        items.length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.empty, { paddingBottom: tabContentPadding }]}
          >
            {emptyState}
          </ScrollView>
        ) : (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            ItemSeparatorComponent={CardSeparator}
            contentContainerStyle={{
              paddingHorizontal: SIZES.gutter,
              paddingBottom: tabContentPadding,
            }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            // The default keeps the old first row in place, which hides a row inserted above it.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={2}
            {...listProps}
          />
        )
      }
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  separator: { height: SIZES.cardGap },
  empty: { flexGrow: 1 },
});
