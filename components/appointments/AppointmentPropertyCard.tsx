import { router } from 'expo-router';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PropertyStatusBadge } from '@/components/properties/PropertyStatusBadge';
import type { PropertySummary } from '@/services/properties.service';
import { formatBedrooms, formatLocality, joinDetails } from '@/utils/labels';
import { formatPrice } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

/** Leads with the price, because the screen's header has the address. */
export function AppointmentPropertyCard({ property }: { property: PropertySummary }) {
  return (
    <Card>
      <ListRow
        title={formatPrice(property.price, property.kind)}
        subtitle={joinDetails(formatBedrooms(property.bedrooms), formatLocality(property))}
        leading={<PhotoThumbnail photoId={property.cover_photo_id} width={68} height={58} />}
        trailing={<PropertyStatusBadge property={property} />}
        onPress={() => router.push(getRecordPath({ type: 'property', id: property.id }))}
      />
    </Card>
  );
}
