import { router, useLocalSearchParams } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmailField } from '@/components/form/EmailField';
import { useRuntime } from '@/context/RuntimeContext';
import { requestPasswordReset } from '@/services/auth.service';
import { emailRequestSchema } from '@/utils/validation/account';

import { AuthPrompt } from './AuthPrompt';
import { AuthScreen } from './AuthScreen';
import { ResetCodeForm } from './ResetCodeForm';
import { useRequestForm } from './useRequestForm';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const form = useRequestForm({
    initialValues: { email },
    schema: emailRequestSchema,
    async onSubmit(values) {
      await requestPasswordReset(runtime, values);
      setCodeRecipient(values.email);
    },
  });

  if (codeRecipient !== null) {
    return (
      <AuthScreen
        title={t('auth.reset.codeTitle')}
        subtitle={t('auth.reset.codeSubtitle', { email: codeRecipient })}
      >
        <ResetCodeForm email={codeRecipient} onChangeEmail={() => setCodeRecipient(null)} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={t('auth.reset.title')} subtitle={t('auth.reset.subtitle')}>
      <FormikProvider value={form}>
        <EmailField
          name="email"
          label={t('auth.email')}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        <Button
          label={t('auth.reset.sendCode')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <AuthPrompt
          question={t('auth.reset.remembered')}
          action={{ label: t('auth.signIn'), onPress: () => router.dismissTo('/sign-in') }}
        />
      </FormikProvider>
    </AuthScreen>
  );
}
