import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Field, FieldBox, type FieldProps } from './Field';

export interface SelectFieldProps extends FieldProps {
  /** The chosen value as the user reads it, or null for none. */
  valueText: string | null;
  placeholder?: string;
  leading?: ReactNode;
  hasChevron?: boolean;
  /** Shows the error border when an enclosing `Field` displays the message. */
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Shows a value and opens its picker. */
export function SelectField({
  valueText,
  placeholder,
  leading,
  hasChevron = true,
  isInvalid,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const lineCount = useHasLargeText() ? 4 : 2;
  const displayedText = valueText ?? placeholder ?? t('form.choose');
  const canClear = onClear !== undefined && valueText !== null && !isDisabled;

  return (
    <Field {...fieldProps}>
      <FieldBox hasError={isInvalid || Boolean(fieldProps.error)}>
        <Touchable
          aria-label={`${fieldProps.label}: ${displayedText}`}
          disabled={isDisabled}
          feedback="fade"
          onPress={onPress}
          style={styles.value}
        >
          {leading}
          <Text
            color={valueText === null || isDisabled ? 'secondaryText' : 'text'}
            numberOfLines={lineCount}
            style={styles.text}
          >
            {displayedText}
          </Text>
          {hasChevron && !canClear && (
            <Icon name={isDisabled ? 'lock-closed-outline' : 'chevron-forward'} size={18} />
          )}
        </Touchable>
        {canClear && (
          <IconButton
            label={t('common.clear', { name: fieldProps.label })}
            icon="close-circle"
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 13,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
});
