import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Makes the return key focus the next input, without closing the keyboard. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;
