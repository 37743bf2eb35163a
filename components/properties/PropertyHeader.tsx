import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentFormSheet } from '@/components/appointments/AppointmentFormSheet';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ActionRow, type HeaderAction } from '@/components/detail/ActionRow';
import { SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import { usePropertyDocuments } from '@/hooks/usePropertyDocuments';
import type { Property } from '@/types/records';
import { formatBedrooms, formatDisplayLocality, joinDetails } from '@/utils/labels';
import { buildPropertyPrefill, formatStatusOption } from '@/utils/properties';

import { PriceText } from './PriceText';
import { PropertyStatusSheet } from './PropertyStatusSheet';

interface PropertyHeaderProps {
  property: Property;
  onAddPhoto: () => void;
}

/** The content of the navy area below the gallery. */
export function PropertyHeader({ property, onAddPhoto }: PropertyHeaderProps) {
  const { t } = useTranslation();
  const { shareParticulars, shareVendorReport, isPreparing } = usePropertyDocuments(property);
  const status = formatStatusOption(property.status, property.kind);

  const actions: HeaderAction[] = [
    {
      label: t('properties.detail.book'),
      icon: 'calendar',
      hue: 'violet',
      onPress: () => openSheet(<AppointmentFormSheet prefill={buildPropertyPrefill(property)} />),
    },
    { label: t('photos.add'), icon: 'camera', hue: 'blue', onPress: onAddPhoto },
    {
      label: t('properties.detail.share'),
      icon: 'share-social',
      hue: 'green',
      isDisabled: isPreparing,
      onPress: shareParticulars,
    },
    {
      label: t('properties.detail.report'),
      icon: 'document-text',
      hue: 'amber',
      isDisabled: isPreparing,
      onPress: shareVendorReport,
    },
  ];

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.priceRow}>
          <PriceText property={property} isOnHeader />
          <Touchable
            aria-label={t('properties.detail.statusButton', { status })}
            disabled={property.deleted}
            onPress={() => openSheet(<PropertyStatusSheet property={property} />)}
            style={styles.status}
          >
            <Badge label={status} />
            {!property.deleted && (
              <Icon name="chevron-down" size={16} color="headerSecondaryText" />
            )}
          </Touchable>
        </View>
        <Text role="heading" variant="cardTitle" color="headerText" isCompact>
          {property.address_line}
        </Text>
        <Text variant="secondary" color="headerSecondaryText" isCompact>
          {joinDetails(
            formatDisplayLocality(property),
            formatBedrooms(property.bedrooms),
            property.status !== 'sold_let' && t(`records.propertyKind.${property.kind}`),
          )}
        </Text>
      </View>
      {!property.deleted && <ActionRow actions={actions} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 1 },
  // The status button's touch target is taller than the price.
  priceRow: {
    marginBottom: -7,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  status: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
