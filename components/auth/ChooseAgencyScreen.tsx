import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TileButton } from '@/components/common/TileButton';
import { TextField } from '@/components/form/TextField';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { SheetHost } from '@/components/sheet/SheetHost';
import { useRuntime } from '@/context/RuntimeContext';
import { useSessionState } from '@/context/SessionContext';
import { openSheet } from '@/hooks/sheetStore';
import { createAgency, joinAgency, signOut } from '@/services/auth.service';
import type { AccountSession } from '@/services/session/types';
import { getFirstName } from '@/utils/labels';
import { createAgencySchema, joinAgencySchema } from '@/utils/validation/account';

import { AuthLinks } from './AuthLinks';
import { AuthScreen } from './AuthScreen';
import { useRequestForm } from './useRequestForm';

function AgencyForms({ session }: { session: AccountSession }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isJoining, setIsJoining] = useState(false);
  const createForm = useRequestForm({
    initialValues: { name: '' },
    schema: createAgencySchema,
    onSubmit: (values) => createAgency(runtime, session, values),
  });
  const joinForm = useRequestForm({
    initialValues: { invite_code: '' },
    schema: joinAgencySchema,
    errorFields: { invalid_invite_code: 'invite_code' },
    onSubmit: (values) => joinAgency(runtime, session, values),
  });

  return (
    <AuthScreen
      title={t('auth.agency.title', { name: getFirstName(session.account.display_name) })}
      subtitle={t('auth.agency.subtitle')}
    >
      <View role="radiogroup" aria-label={t('auth.agency.choice')} style={styles.choices}>
        <TileButton
          label={t('auth.agency.create')}
          icon="business"
          hue="blue"
          isSelected={!isJoining}
          onPress={() => setIsJoining(false)}
        />
        <TileButton
          label={t('auth.agency.join')}
          icon="people"
          hue="teal"
          isSelected={isJoining}
          onPress={() => setIsJoining(true)}
        />
      </View>
      {isJoining ? (
        <FormikProvider key="join" value={joinForm}>
          <TextField
            name="invite_code"
            label={t('auth.agency.inviteCode')}
            hint={t('auth.agency.inviteCodeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={joinForm.submitForm}
          />
          <Button
            label={t('auth.agency.submitJoin')}
            isBusy={joinForm.isSubmitting}
            onPress={joinForm.submitForm}
          />
        </FormikProvider>
      ) : (
        <FormikProvider key="create" value={createForm}>
          <TextField
            name="name"
            label={t('auth.agency.name')}
            hint={t('auth.agency.nameHint')}
            autoCapitalize="words"
            onSubmitEditing={createForm.submitForm}
          />
          <Button
            label={t('auth.agency.submitCreate')}
            isBusy={createForm.isSubmitting}
            onPress={createForm.submitForm}
          />
        </FormikProvider>
      )}
      <AuthLinks
        actions={[
          { label: t('auth.signOut'), onPress: () => signOut(runtime, session) },
          {
            label: t('settings.deleteAccount.title'),
            onPress: () => openSheet(<DeleteAccountSheet session={session} />),
          },
        ]}
      />
    </AuthScreen>
  );
}

export function ChooseAgencyScreen() {
  const { session } = useSessionState();
  return session ? (
    <SheetHost>
      <AgencyForms session={session} />
    </SheetHost>
  ) : null;
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: 10 },
});
