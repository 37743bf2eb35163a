import uniq from 'lodash/uniq';

const DISTRICT = /^[A-Z]{1,2}\d[A-Z\d]?$/;
const CONJUNCTIONS = /\b(?:AND|OR)\b/g;
const SPACED_DISTRICTS = /\b([A-Z]{1,2}) +(\d[A-Z\d]?)\b/g;
const FULL_POSTCODES = /\b([A-Z]{1,2}\d[A-Z\d]?) *\d[A-Z]{2}\b/g;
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
