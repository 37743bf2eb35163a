import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/sheet/Sheet';
import { useDismissSheet, useSheetEntry } from '@/hooks/sheetStore';
import { useValidatedForm, type ValidatedFormOptions } from '@/hooks/useValidatedForm';

export interface FormSheetProps<Values, ValidValues> extends ValidatedFormOptions<
  Values,
  ValidValues
> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDestructive?: boolean;
  secondaryActions?: Action[];
  /** Adds a button that closes the sheet without saving. */
  dismissLabel?: string;
  header?: ReactNode;
  children: ReactNode;
}

/** A form in a sheet, with a fixed submit button. `onSubmit` closes the sheet when it succeeds. */
export function FormSheet<Values extends FormikValues, ValidValues>({
  title,
  subtitle,
  submitLabel,
  isDestructive,
  secondaryActions = [],
  dismissLabel,
  header,
  children,
  ...formOptions
}: FormSheetProps<Values, ValidValues>) {
  const { t } = useTranslation();
  const { isClosing } = useSheetEntry();
  const form = useValidatedForm(formOptions);
  const dismissSheet = useDismissSheet(form.dirty);
  const dismissActions = dismissLabel ? [{ label: dismissLabel, onPress: dismissSheet }] : [];

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="label" color="errorText" isCompact style={styles.errorSummary}>
          {t('form.checkFields')}
        </Text>
      )}
      <ButtonRow
        secondaryActions={[...dismissActions, ...secondaryActions]}
        primaryAction={{
          label: submitLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          isBusy: form.isSubmitting,
          isDisabled: isClosing,
          onPress: form.submitForm,
        }}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Sheet
        title={title}
        subtitle={subtitle}
        header={header}
        footer={footer}
        hasUnsavedChanges={form.dirty}
      >
        {children}
      </Sheet>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  errorSummary: { textAlign: 'center' },
});
