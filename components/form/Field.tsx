import { type PropsWithChildren, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { useScrollToError } from './useScrollToError';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** The field's share of a `FieldRow`. With large text, each field takes a whole line. */
  flex?: number;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  children,
}: PropsWithChildren<FieldProps> & { ref?: RefObject<View | null> }) {
  const isStacked = useHasLargeText() && flex !== undefined;
  const ownRef = useRef<View>(null);
  const fieldRef = ref ?? ownRef;
  useScrollToError(fieldRef, Boolean(error));

  return (
    <View ref={fieldRef} style={[styles.field, isStacked ? styles.stacked : { flex }]}>
      {!isLabelHidden && (
        <Text variant="label" color="labelText">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="errorText">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export function FieldRow({ children }: PropsWithChildren) {
  const hasLargeText = useHasLargeText();
  return <View style={[styles.row, hasLargeText && styles.wrapping]}>{children}</View>;
}

/** The bordered box around an input or a picker's value. */
export function FieldBox({
  hasError,
  isFocused,
  children,
}: PropsWithChildren<{ hasError?: boolean; isFocused?: boolean }>) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accentText : colors.border;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.input,
          borderColor: hasError ? colors.errorText : validBorderColor,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', columnGap: 8, rowGap: 12 },
  wrapping: { flexWrap: 'wrap' },
  stacked: { width: '100%' },
  box: {
    minHeight: SIZES.control,
    borderRadius: RADII.input,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
