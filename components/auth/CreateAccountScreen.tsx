import { router, useLocalSearchParams } from 'expo-router';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmailField } from '@/components/form/EmailField';
import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { useRuntime } from '@/context/RuntimeContext';
import { createAccount } from '@/services/auth.service';
import { createAccountSchema } from '@/utils/validation/account';

import { DisplayNameField, NewPasswordField } from './AccountFields';
import { AuthPrompt } from './AuthPrompt';
import { AuthScreen } from './AuthScreen';
import { useRequestForm } from './useRequestForm';

export function CreateAccountScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useRequestForm({
    initialValues: { display_name: '', email, password: '' },
    schema: createAccountSchema,
    errorFields: { email_taken: 'email' },
    onSubmit: (values) => createAccount(runtime, values),
  });

  return (
    <AuthScreen title={t('auth.createAccountTitle')} subtitle={t('auth.createAccountSubtitle')}>
      <FormikProvider value={form}>
        <DisplayNameField />
        <EmailField
          name="email"
          label={t('auth.email')}
          autoComplete="email"
          {...NEXT_FIELD_PROPS}
        />
        <NewPasswordField
          name="password"
          label={t('auth.password')}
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
