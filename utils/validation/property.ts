import { type InferType, object, string } from 'yup';

import { MAX_BEDROOMS } from '@/constants/limits';
import { PROPERTY_KINDS, PROPERTY_STATUSES } from '@/constants/records';
import { t } from '@/locales';

import { longTextSchema, postcodeSchema, poundsSchema, shortTextSchema } from './fields';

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
