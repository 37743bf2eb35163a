import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import { useToday } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { DealStage, Offer, PropertyKind } from '@/types/records';
import { formatRelativeDay, formatShortDate } from '@/utils/dates';
import { formatExactAmount } from '@/utils/dealLabels';
import { joinDetails } from '@/utils/labels';
import { describeOfferStatus, getConfirmationDeadline } from '@/utils/offers';

import { OfferSheet } from './OfferSheet';

interface OfferRowProps {
  offer: Offer;
  kind: PropertyKind;
  /** What tells the offers of different deals apart. */
  comparison?: { applicantName: string; dealStage: DealStage; percentOfAsking: number | null };
}

export function OfferRow({ offer, kind, comparison }: OfferRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const deadline = getConfirmationDeadline(offer, today);
  const position = offer.buyer_position && t(`records.buyerPosition.${offer.buyer_position}`);
  const badge = <Badge {...describeOfferStatus(offer.status, comparison?.dealStage)} />;

  return (
    <Touchable
      feedback="fade"
      onPress={() => openSheet(<OfferSheet dealId={offer.deal_id} offerId={offer.id} />)}
      style={styles.row}
    >
      <View style={styles.heading}>
        <View style={styles.amounts}>
          <Text variant="cardTitle">{formatExactAmount(offer.amount, kind)}</Text>
          {comparison?.percentOfAsking ? (
            <Text variant="secondary">
              {t('offers.shareOfAsking', { percent: comparison.percentOfAsking })}
            </Text>
          ) : null}
          {hasLargeText && badge}
        </View>
        {!hasLargeText && badge}
        <Icon name="chevron-forward" size={16} />
      </View>
      {comparison && <Text variant="label">{joinDetails(comparison.applicantName, position)}</Text>}
      <Text variant="secondary" numberOfLines={2}>
        {joinDetails(formatRelativeDay(offer.created_at, today), offer.conditions)}
      </Text>
      {comparison && deadline && (
        <Text variant="label" hue={deadline.isOverdue ? 'red' : 'amber'}>
          {t(`offers.confirmation.${deadline.isOverdue ? 'shortOverdue' : 'shortDue'}`, {
            date: formatShortDate(deadline.dueDate, today),
          })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SIZES.gutter, paddingVertical: 11, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  amounts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
