import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { type CallSubject, useContactActions } from '@/hooks/useContactActions';
import type { PersonSummary } from '@/services/people.service';
import { formatPersonName, joinDetails } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

interface PersonRowProps {
  person: PersonSummary;
  /** Defaults to the person's roles. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Replaces the call button. */
  control?: ReactNode;
  /** What a call from this row is about, for the call log. */
  callTopic?: Omit<CallSubject, 'personId'>;
  /** Defaults to opening the person. */
  onPress?: () => void;
}

export function PersonRow({
  person,
  subtitle,
  trailing,
  control,
  callTopic,
  onPress,
}: PersonRowProps) {
  const { t } = useTranslation();
  const { startCall } = useContactActions();
  const name = formatPersonName(person);
  const [phone] = person.phones;

  const callButton = phone && (
    <IconButton
      label={t('common.callName', { name })}
      icon="call"
      hue="green"
      onPress={() => startCall(phone, { ...callTopic, personId: person.id })}
    />
  );
  return (
    <ListRow
      title={name}
      subtitle={
        subtitle ?? joinDetails(...person.roles.map((role) => t(`records.personRole.${role}`)))
      }
      leading={<Avatar id={person.id} name={name} size={40} />}
      trailing={trailing}
      control={control === undefined ? callButton : control}
      onPress={onPress ?? (() => router.push(getRecordPath({ type: 'person', id: person.id })))}
    />
  );
}
