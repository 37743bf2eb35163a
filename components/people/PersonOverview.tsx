import { useTranslation } from 'react-i18next';

import { PersonAppointmentsSection } from '@/components/appointments/PersonAppointmentsSection';
import { LinkedDealsSection } from '@/components/deals/LinkedDealsSection';
import { TextSection } from '@/components/detail/TextSection';
import { RequirementsSection } from '@/components/matching/RequirementsSection';
import { PersonPrivacySection } from '@/components/privacy/PersonPrivacySection';
import { LinkedTasksSection } from '@/components/tasks/LinkedTasksSection';
import type { Person, RecordLink } from '@/types/records';

import { ContactMethodsCard } from './ContactMethodsCard';
import { OwnedPropertiesSection } from './OwnedPropertiesSection';

export function PersonOverview({ person, onEdit }: { person: Person; onEdit?: () => void }) {
  const { t } = useTranslation();
  const link: RecordLink = { type: 'person', id: person.id };

  return (
    <>
      <ContactMethodsCard person={person} onEdit={onEdit} />
      {person.erased_at === null && <RequirementsSection person={person} />}
      <TextSection title={t('people.notes')} text={person.notes} />
      <OwnedPropertiesSection person={person} />
      <LinkedDealsSection link={link} />
      <PersonAppointmentsSection personId={person.id} />
      <LinkedTasksSection link={link} />
      <PersonPrivacySection person={person} />
    </>
  );
}
