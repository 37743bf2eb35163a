import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import type { CallSubject } from '@/hooks/useContactActions';
import type { PersonSummary } from '@/services/people.service';
import { formatPersonName } from '@/utils/labels';
import { formatRoles } from '@/utils/personLabels';
import { getRecordPath } from '@/utils/routes';

import { CallButton } from './CallButton';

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
  const name = formatPersonName(person);
  const [phone] = person.phones;

  const callButton = phone && (
    <CallButton name={name} phone={phone} subject={{ ...callTopic, personId: person.id }} />
  );
  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? formatRoles(person)}
      leading={<Avatar id={person.id} name={name} size={40} />}
      trailing={trailing}
      control={control === undefined ? callButton : control}
      onPress={onPress ?? (() => router.push(getRecordPath({ type: 'person', id: person.id })))}
    />
  );
}
