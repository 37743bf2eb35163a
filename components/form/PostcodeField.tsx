import { MaskedField } from './MaskedField';
import { maskPostcode } from './masks';
import type { TextFieldProps } from './TextField';

/** Validate it with `postcodeSchema`. */
export function PostcodeField(props: TextFieldProps) {
  return <MaskedField autoCapitalize="characters" applyMask={maskPostcode} {...props} />;
}
