import compact from 'lodash/compact';
import { useState } from 'react';

import { useFieldDefaults } from '@/components/form/useFieldDefaults';
import { useTenantId } from '@/hooks/useDeals';
import type { AppointmentLinks } from '@/services/appointments.service';
import { isTenanted } from '@/utils/properties';

import { useAppointmentForm } from './useAppointmentForm';

/** Until its people are edited, a new valuation is with the owner and an inspection with the tenant. */
export function useDefaultAttendee(links: AppointmentLinks | undefined, isNew: boolean): void {
  const { values } = useAppointmentForm();
  const [isEnabled] = useState(isNew && values.person_ids.length === 0);
  const owner = links?.contacts.find(({ id }) => id === links.property?.owner_person_id);
  const ownerId = values.type === 'valuation' && owner && !owner.deleted ? owner.id : null;
  const inspectedProperty = values.type === 'inspection' ? links?.property : null;
  const tenantId = useTenantId(
    inspectedProperty && isTenanted(inspectedProperty) ? inspectedProperty.id : null,
  );

  useFieldDefaults({ person_ids: isEnabled ? compact([ownerId, tenantId]) : undefined });
}
