import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useContactActions } from '@/hooks/useContactActions';
import type { Person } from '@/types/records';
import { formatPersonAddress } from '@/utils/personLabels';

import { ContactRow } from './ContactRow';

export function ContactMethodsCard({ person, onEdit }: { person: Person; onEdit?: () => void }) {
  const { t } = useTranslation();
  const { startCall, composeEmail } = useContactActions();
  const { phones, emails } = person;
  const address = formatPersonAddress(person);

  return (
    <RowCard>
      {phones.map((phone, index) => (
        <ContactRow
          key={index}
          kind="phone"
          value={phone}
          onPress={() => startCall(phone, { personId: person.id })}
        />
      ))}
      {emails.map((email, index) => (
        <ContactRow key={index} kind="email" value={email} onPress={() => composeEmail(email)} />
      ))}
      {address ? <ContactRow kind="address" value={address} /> : null}
      {onEdit && phones.length === 0 && emails.length === 0 && (
        <ListRow
          leading={<IconTile icon="call" hue="green" />}
          title={t('people.detail.addContactDetails')}
          onPress={onEdit}
        />
      )}
    </RowCard>
  );
}
