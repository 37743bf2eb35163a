import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import type { PropertySummary } from '@/services/properties.service';
import { formatBedrooms, formatLocality } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

import { PriceText } from './PriceText';
import { PropertyStatusBadge } from './PropertyStatusBadge';

const PHOTO_WIDTH_FRACTION = 0.3;
const PHOTO_HEIGHT = 100;

export const PropertyCard = memo(function PropertyCard({
  property,
}: {
  property: PropertySummary;
}) {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  // Larger text takes its width from the photo.
  const photoWidth = Math.round((width * PHOTO_WIDTH_FRACTION) / Math.max(fontScale, 1));

  return (
    <Touchable
      feedback="fade"
      onPress={() => router.navigate(getRecordPath({ type: 'property', id: property.id }))}
    >
      <Card style={styles.card}>
        <PhotoThumbnail
          photoId={property.cover_photo_id}
          width={photoWidth}
          height={PHOTO_HEIGHT}
        />
        <View style={styles.text}>
          <PriceText property={property} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {property.address_line}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {formatLocality(property)}
          </Text>
          <View style={styles.facts}>
            <PropertyStatusBadge property={property} />
            <View style={styles.bedrooms}>
              <Icon name="bed-outline" size={17} />
              <Text variant="secondary">{formatBedrooms(property.bedrooms)}</Text>
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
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
