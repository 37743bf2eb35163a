import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { TextLink } from '@/components/common/TextLink';

export function AuthLinks({ actions }: { actions: Action[] }) {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <TextLink key={action.label} {...action} variant="bodyStrong" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 16 },
});
