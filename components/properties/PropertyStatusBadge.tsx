import { Badge } from '@/components/common/Badge';
import { PROPERTY_STATUS_HUES } from '@/constants/records';
import type { Property } from '@/types/records';
import { formatPropertyStatus } from '@/utils/labels';

export function PropertyStatusBadge({ property }: { property: Pick<Property, 'status' | 'kind'> }) {
  const isToLet = property.status === 'available' && property.kind === 'let';
  return (
    <Badge
      label={formatPropertyStatus(property)}
      hue={isToLet ? 'teal' : PROPERTY_STATUS_HUES[property.status]}
    />
  );
}
