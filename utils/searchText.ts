import deburr from 'lodash/deburr';

import type { Person, Property } from '@/types/records';

import { normalizePhone } from './phones';

const IGNORED_CHARACTERS = /['‘’`\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const WORD_SEPARATORS = /[\s,–-]+/;
const PHONE_CHARACTERS = /^[\d\s+().\-\u2010-\u2015]+$/;
const SEPARATED_DIGITS = /\+\d[\d\s().-]*|\d+(?:[\s().-]+\d+)+/g;
const PHONE_PREFIX = /^\(?(\+\d|0)/;
/** The last digits of a number can start with "0044" without being a country code. */
const PHONE_SUFFIX = /^\d{1,6}$/;
const MIN_PHONE_FRAGMENT_DIGITS = 5;
const SORTED_NUMBER_WIDTH = 6;

/** Prefixes the sort key of a name that does not start with a letter from a to z. */
export const NON_LETTER_SORT_PREFIX = '~';

export type ContactMethodField = 'phones' | 'emails';

function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Returns the substrings that a record's search text must all contain to match `query`. */
export function getSearchTerms(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query).trim();
  if (isPhoneFragment(normalizedQuery)) {
    return [normalizePhone(normalizedQuery)];
  }
  return normalizedQuery
    .split(WORD_SEPARATORS)
    .map((word) => word.replace(/\b\.$/, ''))
    .filter(Boolean);
}

function isPhoneFragment(query: string): boolean {
  return (
    PHONE_CHARACTERS.test(query) &&
    !PHONE_SUFFIX.test(query) &&
    (PHONE_PREFIX.test(query) || query.replace(/\D/g, '').length >= MIN_PHONE_FRAGMENT_DIGITS)
  );
}

/** Appends each run of separated digits in the form that `getSearchTerms` gives a phone number. */
export function buildFreeSearchText(text: string): string {
  const digitRuns = text.match(SEPARATED_DIGITS) ?? [];
  return [normalizeSearchText(text), ...digitRuns.map(normalizePhone)].join(' ');
}

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

export function buildPersonSearchText(
  person: Pick<Person, 'first_name' | 'last_name' | 'phones' | 'emails' | 'postcode'>,
): string {
  const phones = person.phones.map(normalizePhone).join(' ');
  const emails = person.emails.join(' ');
  const postcode = removeSpaces(person.postcode ?? '');
  // A space on each side of every word lets a query match a word's start, or all of it.
  return ` ${normalizeSearchText(`${person.first_name} ${person.last_name} ${emails} ${postcode}`)} ${phones} `;
}

/** Returns a substring of a person's search text that matches only a whole phone or e-mail. */
export function getContactMethodTerm(field: ContactMethodField, value: string): string {
  return ` ${field === 'phones' ? normalizePhone(value) : normalizeSearchText(value)} `;
}

export function buildPersonSortKey(person: Pick<Person, 'first_name' | 'last_name'>): string {
  // A tab sorts before a space, so every "Lloyd" comes before "Lloyd Jones".
  const sortKey = normalizeSearchText(`${person.last_name}\t${person.first_name}`).trim();
  return /^[a-z]/.test(sortKey) ? sortKey : `${NON_LETTER_SORT_PREFIX}${sortKey}`;
}

export function buildPropertySearchText(
  property: Pick<Property, 'address_line' | 'town' | 'postcode'>,
): string {
  return buildFreeSearchText(
    `${property.address_line} ${property.town} ${removeSpaces(property.postcode)}`,
  );
}

/** Orders by street, then by number, with 9 before 14. */
export function buildPropertySortKey(property: Pick<Property, 'address_line'>): string {
  const address = normalizeSearchText(property.address_line);
  const street = address.replace(/^.*\d\w*[\s,]+/, '');
  return `${street}\t${address.replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'))}`;
}
