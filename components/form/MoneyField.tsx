import { Platform } from 'react-native';

import { Text } from '@/components/common/Text';
import { formatPoundsInput, parsePounds } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

function normalizePoundsText(text: string): string {
  const pence = parsePounds(text);
  return pence && Number.isSafeInteger(pence) ? formatPoundsInput(pence) : text;
}

/** Holds text. Validate it with `poundsSchema` and convert it with `parsePounds`. */
export function MoneyField(props: TextFieldProps) {
  return (
    <TextField
      leading={
        <Text aria-hidden variant="bodyStrong" color="secondaryText">
          £
        </Text>
      }
      // The iOS keyboard opens on digits and can still reach the "k" of "450k".
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'}
      autoCapitalize="none"
      autoCorrect={false}
      formatOnBlur={normalizePoundsText}
      {...props}
    />
  );
}
