import { MARKETED_STATUSES } from '@/constants/records';
import { t } from '@/locales';
import type { FormPrefill } from '@/types/quickAdd';
import type { AppointmentType, Property, PropertyKind, PropertyStatus } from '@/types/records';

import { countDaysBetween } from './dates';
import { formatPropertyStatus } from './labels';

const STATUS_SEQUENCE: PropertyStatus[] = [
  'draft',
  'available',
  'under_offer',
  'sold_let',
  'withdrawn',
];

export function getOwnerRole(kind: PropertyKind): 'vendor' | 'landlord' {
  return kind === 'sale' ? 'vendor' : 'landlord';
}

/** "Vendor" or "Landlord" */
export function formatOwnerRole(kind: PropertyKind): string {
  return t(`records.personRole.${getOwnerRole(kind)}`);
}

/** An available let's badge reads "To let", which in a form is already the name of its kind. */
export function formatStatusOption(status: PropertyStatus, kind: PropertyKind): string {
  return status === 'available'
    ? t('records.propertyStatus.available')
    : formatPropertyStatus({ status, kind });
}

/** In the order that a property passes through them. */
export function listStatusOptions(kind: PropertyKind): { value: PropertyStatus; label: string }[] {
  return STATUS_SEQUENCE.map((value) => ({ value, label: formatStatusOption(value, kind) }));
}

/** Returns null unless the property is on the market. */
export function countDaysListed(
  { status, listed_at: listedAt }: Pick<Property, 'status' | 'listed_at'>,
  today: Date,
): number | null {
  const isMarketed = MARKETED_STATUSES.includes(status);
  return isMarketed && listedAt ? Math.max(0, countDaysBetween(listedAt, today)) : null;
}

export function isTenanted({ kind, status }: Pick<Property, 'kind' | 'status'>): boolean {
  return kind === 'let' && status === 'sold_let';
}

function getLikelyAppointmentType(property: Property): AppointmentType {
  if (property.status === 'draft') {
    return 'valuation';
  }
  return isTenanted(property) ? 'inspection' : 'viewing';
}

export function buildPropertyPrefill(property: Property): FormPrefill {
  const { id, address_line: name } = property;
  const appointmentType = getLikelyAppointmentType(property);
  return { source: { type: 'property', id, name }, propertyId: id, appointmentType };
}
