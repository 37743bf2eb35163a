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

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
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
