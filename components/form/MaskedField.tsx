import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface MaskedFieldProps extends TextFieldProps {
  applyMask: (text: string) => string;
}

export function MaskedField({ applyMask, ...fieldProps }: MaskedFieldProps) {
  const { value, setValue } = useFormField<string>(fieldProps.name);

  // Masking an edit in the middle of the text would move the caret, so that waits for blur.
  function handleChangeText(text: string): void {
    setValue(text.startsWith(value) ? applyMask(text) : text);
  }

  return (
    <TextField
      autoCorrect={false}
      onChangeText={handleChangeText}
      formatOnBlur={applyMask}
      {...fieldProps}
    />
  );
}
