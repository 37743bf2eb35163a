import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { openSheet } from '@/hooks/sheetStore';
import { useCurrentMember } from '@/hooks/useMembers';
import { useSignOut } from '@/hooks/useSignOut';

import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SettingsRow } from './SettingsRow';
import { useMembershipActions } from './useMembershipActions';

export function AccountSection() {
  const { t } = useTranslation();
  const { email } = useCurrentMember();
  const requestSignOut = useSignOut();
  const { startLeaving, startAccountDeletion } = useMembershipActions();

  return (
    <Section title={t('settings.account')}>
      <RowCard>
        <SettingsRow
          icon="key"
          hue="amber"
          title={t('settings.password.title')}
          onPress={() => openSheet(<ChangePasswordSheet />)}
        />
        <SettingsRow
          icon="phone-portrait"
          hue="blue"
          title={t('settings.devices.title')}
          onPress={() => router.navigate('/settings/devices')}
        />
        <SettingsRow
          icon="log-out"
          hue="slate"
          title={t('auth.signOut')}
          subtitle={email}
          trailing={null}
          onPress={requestSignOut}
        />
      </RowCard>
      <RowCard>
        <SettingsRow
          icon="person-remove"
          hue="red"
          titleHue="red"
          title={t('settings.leave.title')}
          onPress={startLeaving}
        />
        <SettingsRow
          icon="close-circle"
          hue="red"
          titleHue="red"
          title={t('settings.deleteAccount.title')}
          onPress={startAccountDeletion}
        />
      </RowCard>
    </Section>
  );
}
