import { t } from '@/locales';
import type { Person, Property } from '@/types/records';

export const NO_BREAK_SPACE = '\u00A0';

export type PersonName = Pick<Person, 'first_name' | 'last_name' | 'deleted'>;

function markDeleted(name: string, isDeleted: boolean): string {
  return isDeleted ? t('common.deletedName', { name }) : name;
}

/** Joins the parts that are not blank with " · ". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Only an erased person has no name. */
export function formatPersonName(person: PersonName): string {
  const name = `${person.first_name} ${person.last_name}`.trim();
  return name ? markDeleted(name, person.deleted) : t('records.erasedContact');
}

export function formatAddressLine(property: Pick<Property, 'address_line' | 'deleted'>): string {
  return markDeleted(property.address_line, property.deleted);
}

/** "Bath BA1 5LP" */
export function formatLocality(property: Pick<Property, 'town' | 'postcode'>): string {
  return `${property.town} ${property.postcode}`.trim();
}

/** Prevents a line break in `postcode`. For display only: copied or exported text must not use it. */
export function formatDisplayPostcode(postcode: string): string {
  return postcode.replace(' ', NO_BREAK_SPACE);
}

/** `formatLocality` with a postcode that does not wrap. */
export function formatDisplayLocality({
  town,
  postcode,
}: Pick<Property, 'town' | 'postcode'>): string {
  return formatLocality({ town, postcode: formatDisplayPostcode(postcode) });
}

/** "14 Alder Crescent, Bath BA1 5LP" */
export function formatPostalAddress(
  property: Pick<Property, 'address_line' | 'town' | 'postcode'>,
): string {
  return `${property.address_line}, ${formatLocality(property)}`;
}

export function formatBedrooms(bedroomCount: number): string {
  return t('records.bedrooms', { count: bedroomCount });
}

export function formatPropertyStatus({ status, kind }: Pick<Property, 'status' | 'kind'>): string {
  if (status === 'available' || status === 'sold_let') {
    return t(`records.propertyStatusByKind.${status}.${kind}`);
  }
  return t(`records.propertyStatus.${status}`);
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0];
}

export function abbreviateName(name: string): string {
  const letters = name
    .split(/\s+/)
    .filter((word) => word && !word.startsWith('('))
    .map((word) => Array.from(word)[0]);
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
