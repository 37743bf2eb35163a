import { Icon } from '@/components/common/Icon';

import { MaskedField } from './MaskedField';
import { maskPhone } from './masks';
import type { TextFieldProps } from './TextField';

/** Validate it with `phoneSchema`. */
export function PhoneField(props: TextFieldProps) {
  return (
    <MaskedField
      leading={<Icon name="call-outline" size={19} isInline />}
      inputMode="tel"
      applyMask={maskPhone}
      {...props}
    />
  );
}
