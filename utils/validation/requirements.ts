import { type InferType, object, string } from 'yup';

import { MAX_BEDROOMS, MAX_POSTCODE_DISTRICTS } from '@/constants/limits';
import { BUYER_POSITIONS, PROPERTY_KINDS } from '@/constants/records';
import { t } from '@/locales';
import type { Requirements } from '@/types/matching';
import type { Person } from '@/types/records';

import { formatPoundsInput, parsePounds } from '../money';
import { isPostcodeDistrict, parsePostcodeDistricts } from '../postcodes';
import { longTextSchema, poundsSchema, shortTextSchema } from './fields';

const districtsSchema = longTextSchema
  .test('format', (text = '', { createError }) => {
    const invalidWord = parsePostcodeDistricts(text).find((word) => !isPostcodeDistrict(word));
    // A function, because yup would interpolate a "${…}" in a message string.
    const getMessage = (): string =>
      t('matching.requirements.invalidDistrict', { text: invalidWord });
    return invalidWord === undefined || createError({ message: getMessage });
  })
  .test(
    'count',
    t('matching.requirements.tooManyDistricts', { max: MAX_POSTCODE_DISTRICTS }),
    (text = '') => parsePostcodeDistricts(text).length <= MAX_POSTCODE_DISTRICTS,
  );

export const requirementsSchema = object({
  requirement_kind: string()
    .required(t('matching.requirements.kindRequired'))
    .oneOf(PROPERTY_KINDS),
  min_price: poundsSchema,
  max_price: poundsSchema.test(
    'order',
    t('matching.requirements.priceOrder'),
    (text = '', { parent }) =>
      (parsePounds(parent.min_price) ?? 0) <= (parsePounds(text) || Infinity),
  ),
  min_bedrooms: shortTextSchema.test(
    'range',
    t('matching.requirements.bedroomsRange', { max: MAX_BEDROOMS }),
    (text = '') => /^\d*$/.test(text) && Number(text) <= MAX_BEDROOMS,
  ),
  postcode_districts: districtsSchema,
  buyer_position: string().oneOf(BUYER_POSITIONS).defined().nullable(),
});

export type RequirementsValues = InferType<typeof requirementsSchema>;

export function buildRequirementsValues(
  person: Person,
): Omit<RequirementsValues, 'requirement_kind'> & Pick<Person, 'requirement_kind'> {
  return {
    requirement_kind: person.requirement_kind,
    min_price: formatPoundsInput(person.min_price),
    max_price: formatPoundsInput(person.max_price),
    min_bedrooms: String(person.min_bedrooms ?? 0),
    postcode_districts: person.postcode_districts.join(', '),
    buyer_position: person.buyer_position,
  };
}

/** A blank or zero limit becomes null, which means no limit. */
export function parseRequirements(
  values: RequirementsValues,
): Requirements & Pick<Person, 'buyer_position'> {
  return {
    requirement_kind: values.requirement_kind,
    min_price: parsePounds(values.min_price) || null,
    max_price: parsePounds(values.max_price) || null,
    min_bedrooms: Number(values.min_bedrooms) || null,
    postcode_districts: parsePostcodeDistricts(values.postcode_districts),
    buyer_position: values.requirement_kind === 'sale' ? values.buyer_position : null,
  };
}
