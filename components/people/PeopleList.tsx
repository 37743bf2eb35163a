import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { QueryResult } from '@/components/common/QueryResult';
import { ScreenList } from '@/components/common/ScreenList';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { PeopleIndex, PeopleIndexQuery } from '@/hooks/usePeopleIndex';
import { findHeadingIndex, FIRST_LETTER, isLetterHeading } from '@/utils/peopleIndex';

import { RAIL_GUTTER } from './IndexRail';
import { PersonCard } from './PersonCard';

type ListItem = PeopleIndex['items'][number];

interface PeopleListProps {
  query: PeopleIndexQuery;
  hasRail: boolean;
  emptyState: ReactElement;
}

export function PeopleList({ query, hasRail, emptyState }: PeopleListProps) {
  const { colors } = useTheme();

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      isLetterHeading(item) ? (
        <View accessible role="heading" style={[styles.heading, { backgroundColor: colors.page }]}>
          <Badge label={item.letter} hue="blue" />
        </View>
      ) : (
        <View style={[styles.card, hasRail && styles.besideRail]}>
          <PersonCard person={item} />
        </View>
      ),
    [colors.page, hasRail],
  );

  // FlashList reports an edge once, and a page fetch would cancel a refresh that is in progress.
  async function loadPage(fetchPage: () => Promise<unknown>): Promise<void> {
    if (query.isFetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await fetchPage();
  }

  return (
    <QueryResult query={query} isFullScreen>
      {({ listKey, letter, items }) => (
        <ScreenList
          key={listKey}
          data={items}
          renderItem={renderItem}
          emptyState={emptyState}
          hasGutter={false}
          getItemType={(item) => (isLetterHeading(item) ? 'heading' : 'person')}
          stickyHeaderIndices={items.flatMap((item, index) => (isLetterHeading(item) ? index : []))}
          initialScrollIndex={letter === FIRST_LETTER ? null : findHeadingIndex(items, letter)}
          // It holds the list still as earlier pages load, but would hide a new first row.
          maintainVisibleContentPosition={{ disabled: letter === FIRST_LETTER }}
          onStartReached={query.hasPreviousPage ? () => loadPage(query.fetchPreviousPage) : null}
          onStartReachedThreshold={1.5}
          onEndReached={query.hasNextPage ? () => loadPage(query.fetchNextPage) : null}
          onEndReachedThreshold={1.5}
          showsVerticalScrollIndicator={!hasRail}
        />
      )}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SIZES.gutter,
    paddingTop: 3,
    paddingBottom: SIZES.cardGap,
    alignItems: 'flex-start',
  },
  card: { paddingLeft: SIZES.gutter, paddingRight: SIZES.gutter, paddingBottom: SIZES.cardGap },
  besideRail: { paddingRight: RAIL_GUTTER },
});
