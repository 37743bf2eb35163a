import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextLink } from '@/components/common/TextLink';
import { EmailField } from '@/components/form/EmailField';
import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { PasswordField } from '@/components/form/PasswordField';
import { useRuntime } from '@/context/RuntimeContext';
import { useSessionState } from '@/context/SessionContext';
import { signIn } from '@/services/auth.service';
import { signInSchema } from '@/utils/validation/account';

import { AuthPrompt } from './AuthPrompt';
import { AuthScreen } from './AuthScreen';
import { useRequestForm } from './useRequestForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { signOutReason } = useSessionState();
  const form = useRequestForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: (values) => signIn(runtime, values),
  });

  function openWithEmail(pathname: string): void {
    router.navigate({ pathname, params: { email: form.values.email } });
  }

  return (
    <AuthScreen title={t('auth.appName')} subtitle={t('auth.tagline')}>
      <FormikProvider value={form}>
        {signOutReason && signOutReason !== 'signed_out' && (
          <Notice
            icon="information-circle-outline"
            message={t(`auth.signOutReason.${signOutReason}`)}
          />
        )}
        <EmailField
          name="email"
          label={t('auth.email')}
          autoComplete="username"
          {...NEXT_FIELD_PROPS}
        />
        <PasswordField
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <TextLink
          label={t('auth.forgottenPassword')}
          onPress={() => openWithEmail('/reset-password')}
          style={styles.resetLink}
        />
        <Button label={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submitForm} />
        <AuthPrompt
          question={t('auth.newHere')}
          action={{
            label: t('auth.createAccountLink'),
            onPress: () => openWithEmail('/create-account'),
          }}
        />
      </FormikProvider>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -11 },
});
