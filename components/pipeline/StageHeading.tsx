import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { STAGE_HUES } from '@/constants/records';
import { useTheme } from '@/context/ThemeContext';
import type { StageTotal } from '@/types/deals';
import { formatStageSummary, formatTotal } from '@/utils/dealLabels';
import { formatCount } from '@/utils/money';

export function StageHeading({ group }: { group: StageTotal }) {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const { stage, dealCount, totalValue, kind } = group;
  const hue = STAGE_HUES[stage];

  return (
    <View accessible role="heading" aria-label={formatStageSummary(group)} style={styles.heading}>
      <View style={[styles.dot, { backgroundColor: hues[hue].text }]} />
      <Text variant="section">{t(`records.stage.${stage}`)}</Text>
      {dealCount > 0 && <Badge label={formatCount(dealCount)} hue={hue} />}
      <Text variant={dealCount > 0 ? 'section' : 'secondary'} style={styles.total}>
        {dealCount > 0 ? formatTotal(totalValue, kind) : t('deals.pipeline.emptyStage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 42,
    paddingHorizontal: 2,
    paddingTop: 12,
    paddingBottom: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  total: { marginLeft: 'auto' },
});
