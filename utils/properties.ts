import { t } from '@/locales';
import type { PropertyKind, PropertyStatus } from '@/types/records';

import { formatPropertyStatus } from './labels';

export function getOwnerRole(kind: PropertyKind): 'vendor' | 'landlord' {
  return kind === 'sale' ? 'vendor' : 'landlord';
}

/** An available let's badge reads "To let", which in a form is already the name of its kind. */
export function formatStatusOption(status: PropertyStatus, kind: PropertyKind): string {
  return status === 'available'
    ? t('records.propertyStatus.available')
    : formatPropertyStatus({ status, kind });
}
