import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface FailureCardProps extends PropsWithChildren {
  title: string;
  subtitle: string | null;
  badgeLabel: string;
}

/** The frame of one item that the server did not accept. */
export function FailureCard({ title, subtitle, badgeLabel, children }: FailureCardProps) {
  const isStacked = useHasLargeText();
  return (
    <Card isPadded style={styles.card}>
      <View style={isStacked ? styles.stackedHeading : styles.heading}>
        <View style={!isStacked && styles.titles}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <Badge label={badgeLabel} hue="red" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedHeading: { alignItems: 'flex-start', gap: 4 },
  titles: { flex: 1 },
});
