import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';

interface ButtonRowProps {
  secondaryActions?: Action[];
  /** Takes the remaining width, or its own line if there is too little. */
  primaryAction?: ComponentProps<typeof Button>;
}

export function ButtonRow({ secondaryActions = [], primaryAction }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {secondaryActions.map(({ label, onPress }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          onPress={onPress}
          style={styles.secondary}
        />
      ))}
      {primaryAction && <Button style={styles.primary} {...primaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 20, flexShrink: 1 },
});
