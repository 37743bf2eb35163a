import { useTranslation } from 'react-i18next';

import { PersonAppointmentsSection } from '@/components/appointments/PersonAppointmentsSection';
import { LinkedDealsSection } from '@/components/deals/LinkedDealsSection';
import { LinkedSection } from '@/components/detail/LinkedSection';
import { TextSection } from '@/components/detail/TextSection';
import { RequirementsSection } from '@/components/matching/RequirementsSection';
import { PersonPrivacySection } from '@/components/privacy/PersonPrivacySection';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { LinkedTasksSection } from '@/components/tasks/LinkedTasksSection';
import { useOwnedPropertiesQuery } from '@/hooks/usePeople';
import type { Person, RecordLink } from '@/types/records';

import { ContactMethodsCard } from './ContactMethodsCard';

export function PersonOverview({ person, onEdit }: { person: Person; onEdit?: () => void }) {
  const { t } = useTranslation();
  const propertiesQuery = useOwnedPropertiesQuery(person.id);
  const link: RecordLink = { type: 'person', id: person.id };

  return (
    <>
      <ContactMethodsCard person={person} onEdit={onEdit} />
      {person.erased_at === null && <RequirementsSection person={person} />}
      <TextSection title={t('people.notes')} text={person.notes} />
      <LinkedSection
        title={t('common.tabs.properties')}
        query={propertiesQuery}
        renderRow={(property) => <PropertyRow property={property} />}
      />
      <LinkedDealsSection link={link} />
      <PersonAppointmentsSection personId={person.id} />
      <LinkedTasksSection link={link} />
      <PersonPrivacySection person={person} />
    </>
  );
}
