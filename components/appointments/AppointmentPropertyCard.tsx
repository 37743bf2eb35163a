import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PropertyStatusBadge } from '@/components/properties/PropertyStatusBadge';
import { SIZES } from '@/constants/theme';
import type { AppointmentProperty } from '@/services/appointments.service';
import { formatBedrooms, formatLocality, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

/** Leads with the price, because the screen's header has the address. */
export function AppointmentPropertyCard({ property }: { property: AppointmentProperty }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      <Touchable
        feedback="fade"
        onPress={() => router.push(getRecordPath({ type: 'property', id: property.id }))}
        style={styles.row}
      >
        <PhotoThumbnail photoId={property.cover_photo_id} width={76} height={64} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text variant="price" isCompact>
              {formatPriceOrRent(property.price, property.kind)}
            </Text>
            <PropertyStatusBadge property={property} />
          </View>
          <Text variant="secondary">
            {joinDetails(formatBedrooms(property.bedrooms), formatLocality(property))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {property.access_notes ? (
        <View style={styles.access}>
          <Icon name="key-outline" size={19} />
          <Text selectable style={styles.text}>
            {t('appointments.detail.access', { notes: property.access_notes })}
          </Text>
        </View>
      ) : null}
    </RowCard>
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
  access: { paddingHorizontal: SIZES.gutter, paddingVertical: 11, flexDirection: 'row', gap: 9 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
