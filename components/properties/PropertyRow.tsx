import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import type { PropertySummary } from '@/services/properties.service';
import { formatAddressLine, formatDisplayPostcode, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

import { PropertyStatusBadge } from './PropertyStatusBadge';

interface PropertyRowProps {
  property: PropertySummary;
  /** Defaults to the price and postcode. */
  subtitle?: string;
  /** Replaces the status badge. */
  trailing?: ReactNode;
  /** Defaults to opening the property. */
  onPress?: () => void;
}

export function PropertyRow({ property, subtitle, trailing, onPress }: PropertyRowProps) {
  return (
    <ListRow
      title={formatAddressLine(property)}
      subtitle={
        subtitle ??
        joinDetails(
          formatPriceOrRent(property.price, property.kind),
          formatDisplayPostcode(property.postcode),
        )
      }
      leading={<PhotoThumbnail photoId={property.cover_photo_id} width={48} />}
      trailing={trailing}
      badge={!trailing && <PropertyStatusBadge property={property} />}
      onPress={onPress ?? (() => router.push(getRecordPath({ type: 'property', id: property.id })))}
    />
  );
}
