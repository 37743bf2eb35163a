import { useTranslation } from 'react-i18next';

import { UpcomingAppointmentsSection } from '@/components/appointments/UpcomingAppointmentsSection';
import { LinkedDealsSection } from '@/components/deals/LinkedDealsSection';
import { TextSection } from '@/components/detail/TextSection';
import { PropertyOffersSection } from '@/components/offers/PropertyOffersSection';
import { FailedPhotoNotice } from '@/components/photos/FailedPhotoNotice';
import { LinkedTasksSection } from '@/components/tasks/LinkedTasksSection';
import { PastValuationsSection } from '@/components/valuations/PastValuationsSection';
import type { Property, RecordLink } from '@/types/records';

import { PropertyFigures } from './PropertyFigures';
import { PropertyOwnerCard } from './PropertyOwnerCard';

export function PropertyOverview({ property }: { property: Property }) {
  const { t } = useTranslation();
  const link: RecordLink = { type: 'property', id: property.id };

  return (
    <>
      <FailedPhotoNotice propertyId={property.id} />
      <PropertyFigures property={property} />
      <PropertyOwnerCard property={property} />
      <UpcomingAppointmentsSection propertyId={property.id} />
      <TextSection title={t('properties.accessNotes')} text={property.access_notes} />
      <PropertyOffersSection property={property} />
      <LinkedDealsSection link={link} />
      <LinkedTasksSection link={link} />
      <TextSection title={t('properties.description')} text={property.description} />
      <TextSection title={t('properties.notes')} text={property.notes} />
      <PastValuationsSection property={property} />
    </>
  );
}
