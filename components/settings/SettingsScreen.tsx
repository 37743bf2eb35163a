import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppLockRow } from '@/components/appLock/AppLockRow';
import { RowCard } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { DataSettingsSection } from '@/components/dataTransfer/DataSettingsSection';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { NotificationSettingsSection } from '@/components/notifications/NotificationSettingsSection';
import { openSheet } from '@/hooks/sheetStore';
import { useCurrentMember } from '@/hooks/useMembers';
import { RESTORE_PERIOD_DAYS } from '@/utils/recentlyDeleted';

import { AccountSection } from './AccountSection';
import { AppearanceRow } from './AppearanceRow';
import { ProfileFormSheet } from './ProfileFormSheet';
import { ProfileSummary } from './ProfileSummary';
import { SettingsRow } from './SettingsRow';
import { SyncRow } from './SyncRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const isAdmin = member.role === 'admin';

  return (
    <Screen>
      <DetailLayout title={t('common.settings')} header={<ProfileSummary member={member} />}>
        <RowCard>
          <SettingsRow
            icon="person"
            hue="blue"
            title={t('settings.profile.title')}
            subtitle={member.phone ?? t('settings.profile.addPhone')}
            onPress={() => openSheet(<ProfileFormSheet member={member} />)}
          />
          {isAdmin && (
            <SettingsRow
              icon="people"
              hue="violet"
              title={t('team.title')}
              subtitle={t('settings.teamHint')}
              onPress={() => router.navigate('/settings/team')}
            />
          )}
          <SyncRow />
          <SettingsRow
            icon="trash"
            hue="slate"
            title={t('settings.deleted.title')}
            subtitle={t('settings.deleted.hint', { days: RESTORE_PERIOD_DAYS })}
            onPress={() => router.navigate('/settings/recently-deleted')}
          />
        </RowCard>
        <NotificationSettingsSection />
        <Section title={t('settings.thisPhone')}>
          <RowCard>
            <AppearanceRow />
            <AppLockRow />
          </RowCard>
        </Section>
        {isAdmin && <DataSettingsSection />}
        <AccountSection />
        <Text variant="caption" selectable style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </DetailLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 12, textAlign: 'center' },
});
