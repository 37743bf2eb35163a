import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SETTINGS_ICON_SIZE } from '@/components/settings/SettingsRow';
import { useDependencies } from '@/context/DependenciesContext';
import { showErrorToast } from '@/hooks/toast';
import { useCurrentMember } from '@/hooks/useMembers';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useWrite } from '@/hooks/useWrite';

const TOGGLES = [
  { field: 'notify_appointments', channel: 'reminders', icon: 'alarm', hue: 'amber' },
  { field: 'notify_assignments', channel: 'assignments', icon: 'person-add', hue: 'violet' },
] as const;

function PermissionNotice({ hasReminders }: { hasReminders: boolean }) {
  const { t } = useTranslation();
  const { pushGateway, systemLinks } = useDependencies();
  const { permission, isDenied, requestPermission } = useNotificationPermission();

  if (permission?.isGranted === false) {
    const settingsAction = {
      label: t('notifications.openSettings'),
      onPress: () => systemLinks.openAppSettings().catch(showErrorToast),
    };
    const requestAction = { label: t('notifications.allow'), onPress: requestPermission };
    return (
      <Notice
        icon="notifications-off-outline"
        message={t('notifications.notPermitted')}
        action={isDenied ? settingsAction : requestAction}
      />
    );
  }

  if (permission?.allowsExactTimes === false && hasReminders) {
    const alarmAction = {
      label: t('notifications.allowAlarms'),
      onPress: () => pushGateway.openAlarmSettings().catch(showErrorToast),
    };
    return <Notice icon="time-outline" message={t('notifications.inexact')} action={alarmAction} />;
  }

  return null;
}

export function NotificationSettingsSection() {
  const { t } = useTranslation();
  const { isDenied } = useNotificationPermission();
  const member = useCurrentMember();
  const runWrite = useWrite();

  return (
    <Section title={t('notifications.title')}>
      <RowCard>
        {TOGGLES.map(({ field, channel, icon, hue }) => (
          <SwitchRow
            key={field}
            title={t(`notifications.${channel}.title`)}
            subtitle={
              isDenied ? t('notifications.denied') : t(`notifications.${channel}.description`)
            }
            leading={<IconTile icon={icon} hue={hue} size={SETTINGS_ICON_SIZE} />}
            value={member[field]}
            onChange={(isOn) =>
              runWrite((writer) => writer.updateRecord('members', member, { [field]: isOn }))
            }
          />
        ))}
      </RowCard>
      <PermissionNotice hasReminders={member.notify_appointments} />
    </Section>
  );
}
