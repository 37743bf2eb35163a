import times from 'lodash/times';
import { formatWithMask } from 'react-native-mask-input';

const UK_PHONE_PATTERN = /^0[1-9]\d{0,9}$/;
const THREE_DIGIT_AREA_CODE = /^02/;
const FOUR_DIGIT_AREA_CODE = /^0(11|1\d1|[389])/;
const UK_POSTCODE_PATTERN = /^[A-Z]{1,2}\d[A-Z\d]?\d[A-Z]{2}$/;
const INWARD_CODE_LENGTH = 3;

/** `formatWithMask` drops the characters beyond its mask, so callers check that `text` fits. */
function groupCharacters(text: string, groupLengths: number[]): string {
  const mask = groupLengths.flatMap((length) => [' ', ...times(length, () => /\w/)]).slice(1);
  return formatWithMask({ text, mask }).masked;
}

function getPhoneGroupLengths(digits: string): number[] {
  if (THREE_DIGIT_AREA_CODE.test(digits)) {
    return [3, 4, 4];
  }
  return FOUR_DIGIT_AREA_CODE.test(digits) ? [4, 3, 4] : [5, 6];
}

/** Spaces a whole or partial UK national number. Any other text is returned unchanged. */
export function maskPhone(text: string): string {
  const digits = text.replace(/\s/g, '');
  return UK_PHONE_PATTERN.test(digits)
    ? groupCharacters(digits, getPhoneGroupLengths(digits))
    : text;
}

/** Spaces and capitalises a whole UK postcode. Any other text is returned unchanged. */
export function maskPostcode(text: string): string {
  const characters = text.replace(/\s/g, '').toUpperCase();
  return UK_POSTCODE_PATTERN.test(characters)
    ? groupCharacters(characters, [characters.length - INWARD_CODE_LENGTH, INWARD_CODE_LENGTH])
    : text;
}
