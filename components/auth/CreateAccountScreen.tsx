import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { EmailField } from '@/components/form/EmailField';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '@/constants/limits';
import { useRuntime } from '@/context/RuntimeContext';
import { createAccount } from '@/services/auth.service';
import { createAccountSchema } from '@/utils/validation/account';

import { AuthPrompt } from './AuthPrompt';
import { AuthScreen } from './AuthScreen';
import { useRequestForm } from './useRequestForm';

export function CreateAccountScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useRequestForm({
    initialValues: { display_name: '', email: '', password: '' },
    schema: createAccountSchema,
    errorFields: { email_taken: 'email' },
    onSubmit: (values) => createAccount(runtime, values),
  });

  return (
    <AuthScreen title={t('auth.createAccountTitle')} subtitle={t('auth.createAccountSubtitle')}>
      <FormikProvider value={form}>
        <TextField
          name="display_name"
          label={t('auth.name')}
          leading={<Icon name="person-outline" size={19} />}
          autoCapitalize="words"
          autoComplete="name"
        />
        <EmailField name="email" label={t('auth.email')} autoComplete="email" />
        <PasswordField
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <Button
          label={t('auth.createAccount')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <AuthPrompt
          question={t('auth.haveAccount')}
          action={{ label: t('auth.signIn'), onPress: () => router.dismissTo('/sign-in') }}
        />
      </FormikProvider>
    </AuthScreen>
  );
}
