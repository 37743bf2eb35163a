import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { MAX_DAYS_IN_STAGE } from '@/constants/deals';
import { CLOSED_STAGES } from '@/constants/records';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useClock';
import type { Deal } from '@/types/records';
import { formatStageAge } from '@/utils/dealLabels';
import { countDaysInStage } from '@/utils/deals';

export function DaysInStage({ deal }: { deal: Pick<Deal, 'stage' | 'stage_entered_at'> }) {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const today = useToday();
  const dayCount = countDaysInStage(deal, today);
  const label = formatStageAge(deal, today);

  if (dayCount <= MAX_DAYS_IN_STAGE || CLOSED_STAGES.includes(deal.stage)) {
    return <Text variant="secondary">{label}</Text>;
  }
  return (
    <View style={[styles.mark, { backgroundColor: hues.red.tint }]}>
      <Icon name="time-outline" hue="red" size={13} isInline />
      <Text variant="badge" hue="red" aria-label={t('deals.stalled', { count: dayCount })}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
});
