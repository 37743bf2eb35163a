import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useMemberNames } from '@/hooks/useMembers';
import type { DealSummary } from '@/services/deals.service';
import { formatApplicantName, formatDealAddress } from '@/utils/dealLabels';
import { getFirstName, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

import { StageBadge } from './StageBadge';

export const DEAL_ROW_PADDING = 10;
export const DEAL_THUMBNAIL_SIZE = 52;

interface DealRowProps {
  deal: DealSummary;
  /** Leads with the applicant, for a list of one property's deals. */
  isPropertyHidden?: boolean;
  /** Replaces the line below the title, in the accent colour. */
  highlightText?: string;
  warning?: string;
  /** Shown below the value. Defaults to the stage. */
  status?: ReactNode;
}

/** A deal that opens when pressed, for a `Card` or `RowCard`. */
export function DealRow({ deal, isPropertyHidden, highlightText, warning, status }: DealRowProps) {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const assigneeName = getFirstName(useMemberNames()(deal.assignee_id));
  const applicantName = formatApplicantName(deal.applicant);
  const assigneeText = assigneeName && t('deals.withMember', { name: assigneeName });
  const details = isPropertyHidden
    ? upperFirst(assigneeText)
    : joinDetails(applicantName, assigneeText);

  const lineStyle = isStacked ? styles.stack : styles.line;
  const textProps = isStacked ? { numberOfLines: 4 } : { numberOfLines: 2, style: styles.lineText };
  const picture = isPropertyHidden ? (
    <Avatar id={deal.applicant_id} name={applicantName} size={40} />
  ) : (
    <PhotoThumbnail photoId={deal.cover_photo_id} width={DEAL_THUMBNAIL_SIZE} />
  );

  return (
    <Touchable
      feedback="fade"
      onPress={() => router.push(getRecordPath({ type: 'deal', id: deal.id }))}
      style={[styles.row, (isPropertyHidden || isStacked) && styles.withoutPhoto]}
    >
      {!isStacked && picture}
      <View style={styles.lines}>
        <View style={lineStyle}>
          <Text variant="bodyStrong" {...textProps}>
            {isPropertyHidden ? applicantName : formatDealAddress(deal.property)}
          </Text>
          <Text variant="section">{formatPriceOrRent(deal.value, deal.kind)}</Text>
        </View>
        <View style={[styles.centered, lineStyle]}>
          <Text
            variant={highlightText ? 'label' : 'secondary'}
            color={highlightText ? 'accentText' : undefined}
            {...textProps}
          >
            {highlightText ?? details}
          </Text>
          {status ?? <StageBadge stage={deal.stage} />}
        </View>
        {warning ? (
          <Text variant="label" hue="red">
            {warning}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: DEAL_ROW_PADDING,
    paddingRight: SIZES.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
  },
  withoutPhoto: { paddingLeft: SIZES.gutter },
  lines: { flex: 1, gap: 2 },
  stack: { alignItems: 'flex-start', gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  centered: { alignItems: 'center' },
  lineText: { flexGrow: 1, flexBasis: '45%' },
});
