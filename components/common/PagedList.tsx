import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/useLocalQuery';

import { QueryResult } from './QueryResult';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface PagedListProps<Item> extends Omit<ScreenListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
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
  ...listProps
}: PagedListProps<Item>) {
  return (
    <QueryResult query={query} isFullScreen>
      {(items) => (
        <ScreenList
          data={items}
          ItemSeparatorComponent={CardSeparator}
          onEndReached={() => loadNextPage(query)}
          onEndReachedThreshold={2}
          {...listProps}
        />
      )}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  separator: { height: SIZES.cardGap },
});
