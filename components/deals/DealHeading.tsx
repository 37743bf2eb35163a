import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PriceText } from '@/components/properties/PriceText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePropertySummaryQuery } from '@/hooks/useProperties';
import type { DealDetails } from '@/types/deals';
import { formatApplicantName, formatDealAddress } from '@/utils/dealLabels';
import { getPercentOfAsking } from '@/utils/deals';
import { joinDetails } from '@/utils/labels';

export function DealHeading({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { deal, property, applicant } = details;
  const coverPhotoId = usePropertySummaryQuery(deal.property_id).data?.cover_photo_id ?? null;
  const percent =
    property?.kind === deal.kind ? getPercentOfAsking(deal.value, property.price) : null;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <PriceText property={{ price: deal.value, kind: deal.kind }} isOnHeader />
        <Text variant="bodyStrong" color="headerText" isCompact numberOfLines={2}>
          {formatDealAddress(property)}
        </Text>
        <Text variant="secondary" color="headerSecondaryText" isCompact numberOfLines={3}>
          {joinDetails(
            formatApplicantName(applicant),
            percent !== null && t('offers.shareOfAsking', { percent }),
          )}
        </Text>
      </View>
      {!hasLargeText && <PhotoThumbnail photoId={coverPhotoId} width={76} height={72} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
