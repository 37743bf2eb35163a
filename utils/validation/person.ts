import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import { array, boolean, type InferType, object, string } from 'yup';

import { MAX_CONTACT_METHODS } from '@/constants/limits';
import { PERSON_ROLES } from '@/constants/records';
import { t } from '@/locales';
import type { Person } from '@/types/records';

import {
  emailSchema,
  longTextSchema,
  phoneSchema,
  postcodeSchema,
  shortTextSchema,
} from './fields';
import { normalizePhone } from '../phones';
import type { ContactMethodField } from '../searchText';

/** Reduces pasted text such as "tel:07700 900123" or "Ann <ann@example.com>" to its value. */
function extractContactMethod(text: string): string {
  return text.replace(/^[^<>]*<([^<>]+)>$/, '$1').replace(/^[a-z-]+:\s*(?=\S)/i, '');
}

const CONTACT_METHOD_SCHEMAS = {
  phones: phoneSchema.transform(extractContactMethod),
  emails: emailSchema.transform(extractContactMethod),
};

/** Returns `text` as it would be saved, or an empty string if it is invalid. */
export function parseContactMethod(field: ContactMethodField, text: string): string {
  const schema = CONTACT_METHOD_SCHEMAS[field];
  return schema.isValidSync(text) ? schema.cast(text) : '';
}

/** Reads search text as a phone number, e-mail address or name. Any other text gives no fields. */
export function parsePersonSearch(searchText: string): Partial<Person> {
  const phone = parseContactMethod('phones', searchText);
  const email = parseContactMethod('emails', searchText);
  if (/[\d@]/.test(searchText)) {
    return { phones: compact([phone]), emails: compact([email]) };
  }
  const [firstName, ...otherNames] = searchText.trim().split(/\s+/).map(upperFirst);
  return { first_name: firstName, last_name: otherNames.join(' ') };
}

const tooManyMessage = t('people.form.tooMany', { max: MAX_CONTACT_METHODS });

export const personSchema = object({
  first_name: shortTextSchema.when('last_name', {
    is: '',
    then: (schema) => schema.required(t('people.form.nameRequired')),
  }),
  last_name: shortTextSchema,
  roles: array(string().oneOf(PERSON_ROLES).defined()).defined(),
  phones: array(CONTACT_METHOD_SCHEMAS.phones).defined().max(MAX_CONTACT_METHODS, tooManyMessage),
  emails: array(CONTACT_METHOD_SCHEMAS.emails).defined().max(MAX_CONTACT_METHODS, tooManyMessage),
  address: shortTextSchema,
  postcode: postcodeSchema,
  notes: longTextSchema,
  owner_id: string().required(),
  /** Whether to link a new person to the record that the form was opened from. */
  isLinked: boolean().defined(),
});

export type PersonValues = InferType<typeof personSchema>;

export function buildPersonValues(
  person: Partial<Person> & Pick<Person, 'owner_id'>,
): PersonValues {
  return {
    first_name: person.first_name ?? '',
    last_name: person.last_name ?? '',
    roles: person.roles ?? [],
    phones: person.phones?.length ? person.phones : [''],
    emails: person.emails?.length ? person.emails : [''],
    address: person.address ?? '',
    postcode: person.postcode ?? '',
    notes: person.notes ?? '',
    owner_id: person.owner_id,
    isLinked: true,
  };
}

/** Drops blank and repeated phones and e-mails. `values` must be cast by `personSchema`. */
export function buildPersonFields(
  values: PersonValues,
): Pick<Person, Exclude<keyof PersonValues, 'isLinked'>> {
  return {
    first_name: values.first_name,
    last_name: values.last_name,
    roles: values.roles,
    phones: uniqBy(compact(values.phones), normalizePhone),
    emails: uniqBy(compact(values.emails), (email) => email.toLowerCase()),
    address: values.address || null,
    postcode: values.postcode || null,
    notes: values.notes || null,
    owner_id: values.owner_id,
  };
}
