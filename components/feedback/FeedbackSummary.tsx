import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { INTEREST_EMBLEMS } from '@/constants/feedback';
import { SIZES } from '@/constants/theme';
import type { PropertyKind, ViewingFeedback } from '@/types/records';
import { formatPersonName, joinDetails, type PersonName } from '@/utils/labels';

interface FeedbackSummaryProps
  extends PropsWithChildren, Pick<ComponentProps<typeof ListRow>, 'control' | 'onPress'> {
  feedback: Pick<ViewingFeedback, 'interest' | 'price_opinion' | 'vendor_comment'>;
  viewer: PersonName | null;
  kind: PropertyKind;
  dateText?: string | null;
}

/** The parts of feedback that the property's owner may hear, followed by `children`. */
export function FeedbackSummary({
  feedback,
  viewer,
  kind,
  dateText,
  children,
  ...rowProps
}: FeedbackSummaryProps) {
  const { t } = useTranslation();
  const { interest, price_opinion: priceOpinion, vendor_comment: comment } = feedback;
  const priceText =
    priceOpinion &&
    t(`feedback.priceSummary.${kind}`, { opinion: t(`feedback.priceOpinion.${priceOpinion}`) });

  return (
    <View>
      <ListRow
        title={joinDetails(t(`feedback.interest.${interest}`), viewer && formatPersonName(viewer))}
        subtitle={joinDetails(dateText, priceText)}
        leading={<IconTile {...INTEREST_EMBLEMS[interest]} />}
        {...rowProps}
      />
      {comment || children ? (
        <View style={styles.notes}>
          {comment ? <Text selectable>{comment}</Text> : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SIZES.gutter, paddingBottom: 12, gap: 8 },
});
