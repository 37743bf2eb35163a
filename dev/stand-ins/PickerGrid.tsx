import type { Action } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, RADII, SIZES } from '@/constants/theme';
import { StyleSheet, View } from 'react-native';

interface Cell extends Action {
  text: string;
  isSelected: boolean;
  isMuted?: boolean;
}

export function PickerGrid({
  label,
  columnCount,
  cells,
}: {
  label: string;
  columnCount: number;
  cells: Cell[];
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {cells.map((cell) => {
        const unselectedColor = cell.isMuted ? 'secondaryText' : 'text';
        return (
          <Touchable
            key={cell.label}
            role="radio"
            aria-label={cell.label}
            aria-checked={cell.isSelected}
            onPress={cell.onPress}
            style={[
              styles.cell,
              { width: `${100 / columnCount}%` },
              cell.isSelected && styles.selected,
            ]}
          >
            <Text
              variant={cell.isMuted ? 'body' : 'bodyStrong'}
              color={cell.isSelected ? 'onAccent' : unselectedColor}
              isCompact
            >
              {cell.text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    height: SIZES.touchTarget,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: FIXED_COLORS.accent },
});
