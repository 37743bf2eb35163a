import uniq from 'lodash/uniq';

const DISTRICT = /^[A-Z]{1,2}\d[A-Z\d]?$/;
const CONJUNCTIONS = /\b(?:AND|OR)\b/g;
const SPACED_DISTRICTS = /\b([A-Z]{1,2}) +(\d[A-Z\d]?)\b/g;
const FULL_POSTCODES = /\b([A-Z]{1,2}\d[A-Z\d]?) *\d[A-Z]{2}\b/g;
const TRAILING_POSTCODE = /[\s,]*\b([A-Z]{1,2}\d[A-Z\d]?) *(\d[A-Z]{2})\s*$/i;
const SEPARATORS = /[\s,;./&+]+/;

export function isPostcodeDistrict(text: string): boolean {
  return DISTRICT.test(text);
}

/**
 * Splits text such as "ba1, BA 2 and bs6 5ab" into ["BA1", "BA2", "BS6"]. Other words are kept, so
 * that validation can name them.
 */
export function parsePostcodeDistricts(text: string): string[] {
  const words = text
    .toUpperCase()
    .replace(CONJUNCTIONS, ',')
    .replace(SPACED_DISTRICTS, '$1$2')
    .replace(FULL_POSTCODES, '$1')
    .split(SEPARATORS);
  return uniq(words.filter(Boolean));
}

/** Splits "9 Prior Lane, ba28qg" into "9 Prior Lane" and "BA2 8QG". Either part may be empty. */
export function splitPostcode(text: string): { address: string; postcode: string } {
  const match = TRAILING_POSTCODE.exec(text);
  return {
    address: text.slice(0, match?.index).trim(),
    postcode: match ? `${match[1]} ${match[2]}`.toUpperCase() : '',
  };
}
