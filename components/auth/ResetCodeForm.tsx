import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { TextField } from '@/components/form/TextField';
import { useRuntime } from '@/context/RuntimeContext';
import { showToast } from '@/hooks/toast';
import { confirmPasswordReset, requestPasswordReset } from '@/services/auth.service';
import { confirmResetSchema, emailRequestSchema } from '@/utils/validation/account';

import { NewPasswordField } from './AccountFields';
import { AuthLinks } from './AuthLinks';
import { useRequestForm } from './useRequestForm';

interface ResetCodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function ResetCodeForm({ email, onChangeEmail }: ResetCodeFormProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useRequestForm({
    initialValues: { code: '', new_password: '' },
    schema: confirmResetSchema,
    errorFields: { invalid_reset_code: 'code' },
    onSubmit: (values) => confirmPasswordReset(runtime, { email, ...values }),
  });
  const resendForm = useRequestForm({
    initialValues: { email },
    schema: emailRequestSchema,
    async onSubmit(values) {
      await requestPasswordReset(runtime, values);
      showToast({ message: t('auth.reset.codeResent') });
    },
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="code"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...NEXT_FIELD_PROPS}
      />
      <NewPasswordField
        name="new_password"
        label={t('auth.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('auth.reset.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <AuthLinks
        actions={[
          { label: t('auth.reset.resendCode'), onPress: resendForm.submitForm },
          { label: t('auth.reset.changeEmail'), onPress: onChangeEmail },
        ]}
      />
    </FormikProvider>
  );
}
