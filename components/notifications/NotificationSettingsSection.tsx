import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextLink } from '@/components/common/TextLink';
import { useDependencies } from '@/context/DependenciesContext';
import { useCurrentMember } from '@/hooks/useMembers';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useWrite } from '@/hooks/useWrite';

const TOGGLES = [
  { field: 'notify_appointments', channel: 'reminders', icon: 'alarm', hue: 'amber' },
  { field: 'notify_assignments', channel: 'assignments', icon: 'person-add', hue: 'violet' },
] as const;

export function NotificationSettingsSection() {
  const { t } = useTranslation();
  const { pushGateway, systemLinks } = useDependencies();
  const { permission, isDenied, requestPermission } = useNotificationPermission();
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
            leading={<IconTile icon={icon} hue={hue} />}
            value={member[field]}
            onChange={(isOn) =>
              runWrite((writer) => writer.updateRecord('members', member, { [field]: isOn }))
            }
          />
        ))}
        {permission?.isGranted === false && (
          <TextLink
            label={isDenied ? t('notifications.openSettings') : t('notifications.turnOn')}
            onPress={isDenied ? systemLinks.openAppSettings : requestPermission}
          />
        )}
      </RowCard>
      {permission?.isGranted && !permission.allowsExactTimes && member.notify_appointments && (
        <Notice
          icon="time-outline"
          message={t('notifications.inexact')}
          action={{ label: t('notifications.allowAlarms'), onPress: pushGateway.openAlarmSettings }}
        />
      )}
    </Section>
  );
}
