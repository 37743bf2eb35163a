import { MaskedField } from './MaskedField';
import { maskPhone } from './masks';
import type { TextFieldProps } from './TextField';

/** Validate it with `phoneSchema`. */
export function PhoneField(props: TextFieldProps) {
  return <MaskedField icon="call-outline" inputMode="tel" applyMask={maskPhone} {...props} />;
}
