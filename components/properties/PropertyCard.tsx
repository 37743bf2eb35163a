import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { PropertySummary } from '@/services/properties.service';
import { formatBedrooms, formatDisplayLocality } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

import { PriceText } from './PriceText';
import { PropertyStatusBadge } from './PropertyStatusBadge';

const PHOTO_WIDTH_FRACTION = 0.3;
const CARD_BORDER_WIDTH = 1;
const CARD_PADDING = 8;

export const PropertyCard = memo(function PropertyCard({
  property,
}: {
  property: PropertySummary;
}) {
  const { width } = useSafeAreaFrame();
  const isStacked = useHasLargeText();
  const innerWidth = width - 2 * (SIZES.gutter + CARD_BORDER_WIDTH + CARD_PADDING);
  const photoSize = isStacked
    ? { width: innerWidth, height: Math.round(innerWidth / 2) }
    : { width: Math.round(width * PHOTO_WIDTH_FRACTION), height: 100 };

  return (
    <Touchable
      feedback="fade"
      onPress={() => router.navigate(getRecordPath({ type: 'property', id: property.id }))}
    >
      <Card style={[styles.card, !isStacked && styles.sideBySide]}>
        <PhotoThumbnail photoId={property.cover_photo_id} {...photoSize} />
        <View style={styles.text}>
          <PriceText property={property} />
          <Text variant="bodyStrong" numberOfLines={isStacked ? 4 : 2}>
            {property.address_line}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {formatDisplayLocality(property)}
          </Text>
          <View style={styles.facts}>
            <PropertyStatusBadge property={property} />
            <View style={styles.bedrooms}>
              <Icon name="bed-outline" size={17} isInline />
              <Text variant="secondary">{formatBedrooms(property.bedrooms)}</Text>
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, columnGap: 12, rowGap: 6 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: 1 },
  facts: {
    marginTop: 5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 9,
    rowGap: 4,
  },
  bedrooms: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
