import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PropertyStatusBadge } from '@/components/properties/PropertyStatusBadge';
import { SIZES } from '@/constants/theme';
import type { PropertySummary } from '@/services/properties.service';
import { formatBedrooms, formatLocality, joinDetails } from '@/utils/labels';
import { formatPrice } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

/** Leads with the price, because the screen's header has the address. */
export function AppointmentPropertyCard({ property }: { property: PropertySummary }) {
  return (
    <Card>
      <Touchable
        feedback="fade"
        onPress={() => router.push(getRecordPath({ type: 'property', id: property.id }))}
        style={styles.row}
      >
        <PhotoThumbnail photoId={property.cover_photo_id} width={76} height={64} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text variant="price" isCompact>
              {formatPrice(property.price, property.kind)}
            </Text>
            <PropertyStatusBadge property={property} />
          </View>
          <Text variant="secondary">
            {joinDetails(formatBedrooms(property.bedrooms), formatLocality(property))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: 8,
    paddingRight: SIZES.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
