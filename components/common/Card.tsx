import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface CardProps extends PropsWithChildren {
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isPadded, style, children }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        isPadded && styles.padded,
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its rows. It renders nothing without rows. */
export function RowCard({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SIZES.gutter },
  divider: { height: 1, marginHorizontal: SIZES.gutter },
});
