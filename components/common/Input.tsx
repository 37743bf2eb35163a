import { useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { useTheme } from '@/context/ThemeContext';
import { SheetEntryContext } from '@/hooks/sheetStore';

/** An unframed text input. Inside a sheet it is the kind that moves the sheet for the keyboard. */
export function Input({ style, ...inputProps }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useDependencies();
  const InputComponent = useContext(SheetEntryContext) ? SheetTextInput : TextInput;

  return (
    <InputComponent
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontWeight: TYPOGRAPHY.body.fontWeight,
  },
});
