import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/constants/theme';

import { ColumnGrid } from './ColumnGrid';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  hue?: Hue;
}

/** A row of figures, each above its label. */
export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <View style={styles.frame}>
      <ColumnGrid columnCount={stats.length} minColumnWidth={75} gap={4}>
        {stats.map(({ label, value, hue }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={styles.cell}
          >
            <Text variant="sheetTitle" hue={hue} isCompact>
              {value}
            </Text>
            <Text variant="secondary" isCompact style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </ColumnGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 4, paddingVertical: 11 },
  cell: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});
