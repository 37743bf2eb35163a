import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextLink } from '@/components/common/TextLink';

import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface CollapsedTextFieldProps extends TextFieldProps {
  expandLabel: string;
}

/** An optional multiline field that is a link until it is tapped or has text. */
export function CollapsedTextField({ expandLabel, ...fieldProps }: CollapsedTextFieldProps) {
  const { value } = useFormField<string>(fieldProps.name);
  const [isExpanded, setIsExpanded] = useState(false);

  // Deleting all of the text must not collapse the focused field.
  if (value !== '' && !isExpanded) {
    setIsExpanded(true);
  }
  return isExpanded ? (
    <TextField multiline autoFocus={value === ''} {...fieldProps} />
  ) : (
    <TextLink label={expandLabel} onPress={() => setIsExpanded(true)} style={styles.link} />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -8 },
});
