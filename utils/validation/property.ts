import upperFirst from 'lodash/upperFirst';
import { type InferType, object, string } from 'yup';

import { MAX_BEDROOMS } from '@/constants/limits';
import { PROPERTY_KINDS, PROPERTY_STATUSES } from '@/constants/records';
import { t } from '@/locales';
import type { Property } from '@/types/records';

import { formatPoundsInput } from '../money';
import { splitPostcode } from '../postcodes';
import { longTextSchema, postcodeSchema, poundsSchema, shortTextSchema } from './fields';

const DEFAULT_BEDROOM_COUNT = 2;

export const propertySchema = object({
  kind: string().required().oneOf(PROPERTY_KINDS),
  address_line: shortTextSchema.required(t('properties.form.addressRequired')),
  town: shortTextSchema,
  postcode: postcodeSchema.required(t('properties.form.postcodeRequired')),
  price: poundsSchema,
  bedrooms: shortTextSchema.test(
    'range',
    t('properties.form.bedroomsRange', { max: MAX_BEDROOMS }),
    (text = '') => /^\d+$/.test(text) && Number(text) <= MAX_BEDROOMS,
  ),
  status: string().required().oneOf(PROPERTY_STATUSES),
  owner_person_id: string().defined().nullable(),
  description: longTextSchema,
  access_notes: longTextSchema,
  notes: longTextSchema,
});

export type PropertyFormValues = InferType<typeof propertySchema>;

/** Reads search text as an address, a postcode, or both. */
export function parsePropertySearch(
  searchText: string,
): Pick<Property, 'address_line' | 'postcode'> {
  const { address, postcode } = splitPostcode(searchText);
  return { address_line: address.split(/\s+/).map(upperFirst).join(' '), postcode };
}

export function buildPropertyValues(property: Partial<Property>): PropertyFormValues {
  return {
    kind: property.kind ?? 'sale',
    address_line: property.address_line ?? '',
    town: property.town ?? '',
    postcode: property.postcode ?? '',
    price: formatPoundsInput(property.price ?? null),
    bedrooms: String(property.bedrooms ?? DEFAULT_BEDROOM_COUNT),
    status: property.status ?? 'draft',
    owner_person_id: property.owner_person_id ?? null,
    description: property.description ?? '',
    access_notes: property.access_notes ?? '',
    notes: property.notes ?? '',
  };
}
