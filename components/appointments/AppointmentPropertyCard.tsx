import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { IconRow } from '@/components/detail/IconRow';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PropertyStatusBadge } from '@/components/properties/PropertyStatusBadge';
import { SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { AppointmentProperty } from '@/services/appointments.service';
import { formatBedrooms, formatDisplayLocality, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

/** Leads with the price, because the screen's header has the address. */
export function AppointmentPropertyCard({ property }: { property: AppointmentProperty }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <RowCard>
      <Touchable
        feedback="fade"
        onPress={() => router.push(getRecordPath({ type: 'property', id: property.id }))}
        style={[styles.row, hasLargeText && styles.textOnlyRow]}
      >
        {!hasLargeText && (
          <PhotoThumbnail photoId={property.cover_photo_id} width={76} height={64} />
        )}
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text variant="price">{formatPriceOrRent(property.price, property.kind)}</Text>
            <PropertyStatusBadge property={property} />
          </View>
          <Text variant="secondary">
            {joinDetails(formatBedrooms(property.bedrooms), formatDisplayLocality(property))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {property.access_notes ? (
        <IconRow icon="key-outline">
          <Text selectable style={styles.text}>
            {t('appointments.detail.access', { notes: property.access_notes })}
          </Text>
        </IconRow>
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
  textOnlyRow: { paddingLeft: SIZES.gutter },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
