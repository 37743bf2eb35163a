import stripLow from 'validator/lib/stripLow';
import { string, type StringSchema } from 'yup';

import {
  MAX_LONG_TEXT_LENGTH,
  MAX_PHONE_DIGITS,
  MAX_PRICE_PENCE,
  MAX_SHORT_TEXT_LENGTH,
  MIN_PHONE_DIGITS,
} from '@/constants/limits';
import { t } from '@/locales';

import { FOLLOW_UP_CHOICES } from '../followUps';
import { formatCount, formatPounds, parsePounds } from '../money';

/** Zero-width spaces and direction marks, which phones add to copied numbers and addresses. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const LONE_SURROGATES = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;
const PHONE_SYMBOLS = /[^\p{L}\p{N}]/gu;
const PHONE_DIGITS = new RegExp(`^\\d{${MIN_PHONE_DIGITS},${MAX_PHONE_DIGITS}}$`);
const EMAIL_PATTERN = /^[^@]+@[^@]+\.[^@]+$/;

/** Removes control and invisible characters and surrounding space. Line breaks are kept. */
function cleanText(text: string): string {
  return stripLow(text.replace(/[\t\u00A0]/g, ' '), true)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONE_SURROGATES, '')
    .trim();
}

function isValidPhone(phone: string): boolean {
  return PHONE_DIGITS.test(phone.replace(PHONE_SYMBOLS, ''));
}

function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email);
}

/** Counts code points, as the server does. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .transform(cleanText)
    .test(
      'length',
      t('form.errors.tooLong', { max: formatCount(maxLength) }),
      (text = '') => countCharacters(text) <= maxLength,
    );
}

export const followUpSchema = string().oneOf(FOLLOW_UP_CHOICES).nullable().defined();

// Every schema below accepts blank text. Add `.required(message)` to refuse it.

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH).transform((text: string) =>
  text.replace(/\s+/g, ' '),
);

export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

export const postcodeSchema = shortTextSchema.uppercase();

export const phoneSchema = shortTextSchema.test(
  'phone',
  t('form.errors.phone', { min: MIN_PHONE_DIGITS, max: MAX_PHONE_DIGITS }),
  (phone) => !phone || isValidPhone(phone),
);

export const emailSchema = shortTextSchema.test(
  'email',
  t('form.errors.email'),
  (email) => !email || isValidEmail(email),
);

/** The text of a money field. `parsePounds` converts a valid one to pence. */
export const poundsSchema = shortTextSchema
  .test('format', t('form.errors.price'), (text) => !text || parsePounds(text) !== null)
  .test(
    'range',
    t('form.errors.priceRange', { max: formatPounds(MAX_PRICE_PENCE) }),
    (text = '') => (parsePounds(text) ?? 0) <= MAX_PRICE_PENCE,
  );
