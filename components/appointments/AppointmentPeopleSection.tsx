import without from 'lodash/without';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { PersonRow } from '@/components/people/PersonRow';
import { useAgencySession } from '@/context/SessionContext';
import { useNow } from '@/hooks/useClock';
import { useContactActions } from '@/hooks/useContactActions';
import { useCurrentMember } from '@/hooks/useMembers';
import type { AppointmentPerson } from '@/services/appointments.service';
import type { PersonSummary } from '@/services/people.service';
import { formatConfirmationText } from '@/utils/appointments';
import { getFirstName, joinDetails } from '@/utils/labels';
import { getOwnerRole } from '@/utils/properties';

import { choosePhone, hasAnyPhone } from './choosePhone';
import type { LinkedAppointment } from './types';

export function AppointmentPeopleSection({ appointment, links }: LinkedAppointment) {
  const { t } = useTranslation();
  const now = useNow();
  const member = useCurrentMember();
  const { agency } = useAgencySession();
  const { composeText } = useContactActions();
  const { property, contacts } = links;

  if (contacts.length === 0) {
    return null;
  }

  function describePerson(person: AppointmentPerson): string {
    if (person.id === property?.owner_person_id) {
      return t(`records.personRole.${getOwnerRole(property.kind)}`);
    }
    // A viewer who owns another property must not be mistaken for this one's owner.
    const roles =
      appointment.type === 'viewing' ? without(person.roles, 'vendor', 'landlord') : person.roles;
    return joinDetails(
      ...roles.map((role) => t(`records.personRole.${role}`)),
      person.buyer_position && t(`records.buyerPosition.${person.buyer_position}`),
    );
  }

  function composeConfirmation(phone: string, recipient: PersonSummary): void {
    const sender = { senderName: getFirstName(member.display_name), agencyName: agency.name };
    void composeText(
      phone,
      formatConfirmationText({ appointment, property, recipient, ...sender }),
    );
  }

  const isUpcoming =
    appointment.status === 'booked' && !appointment.deleted && new Date(appointment.ends_at) > now;
  const confirmationAction = {
    label: t('appointments.confirmation.action'),
    onPress: () =>
      choosePhone({
        title: t('appointments.confirmation.action'),
        icon: 'chatbubble',
        people: contacts,
        onSelect: composeConfirmation,
      }),
  };
  return (
    <Section
      title={t('appointments.detail.people')}
      action={isUpcoming && hasAnyPhone(contacts) ? confirmationAction : undefined}
    >
      <RowCard>
        {contacts.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            subtitle={describePerson(person)}
            callTopic={{ propertyId: property?.id }}
          />
        ))}
      </RowCard>
    </Section>
  );
}
