import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';

import type { Action } from './Button';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action & { 'aria-label'?: string };
  /** Plain text at the end of the heading. */
  note?: string;
}

export function Section({ title, action, note, children }: SectionProps) {
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {note ? (
          <Text variant="label" color="secondaryText" style={styles.note}>
            {note}
          </Text>
        ) : null}
        {action && <TextLink {...action} style={styles.action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 38,
    paddingHorizontal: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
  },
  // An action that does not fit moves below the title instead of narrowing it.
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  note: { flexShrink: 1, paddingVertical: 6 },
  action: { alignItems: 'flex-end', marginVertical: -3 },
  content: { gap: SIZES.cardGap },
});
