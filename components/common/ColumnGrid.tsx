import chunk from 'lodash/chunk';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE } from '@/constants/theme';

const FALLBACK_COLUMN_COUNT = 2;

interface ColumnGridProps extends PropsWithChildren {
  columnCount: number;
  /** The share of the screen's width that a column needs at the default text size. */
  minColumnWidth: number;
  gap: number;
}

/** Rows of cells with compact text. It has two columns if that text would not fit in more. */
export function ColumnGrid({ columnCount, minColumnWidth, gap, children }: ColumnGridProps) {
  const textScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const hasRoom = useSafeAreaFrame().width >= columnCount * minColumnWidth * textScale;
  const rows = chunk(Children.toArray(children), hasRoom ? columnCount : FALLBACK_COLUMN_COUNT);

  return (
    <View style={{ gap }}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {cells}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
