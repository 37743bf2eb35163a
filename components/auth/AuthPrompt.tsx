import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';

export function AuthPrompt({ question, action }: { question: string; action: Action }) {
  return (
    <View style={styles.row}>
      <Text color="secondaryText">{question}</Text>
      <TextLink {...action} variant="bodyStrong" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
  },
});
