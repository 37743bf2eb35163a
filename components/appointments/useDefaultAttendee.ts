import compact from 'lodash/compact';
import { useState } from 'react';

import { useFieldDefaults } from '@/components/deals/useFieldDefaults';
import type { AppointmentLinks } from '@/services/appointments.service';

import { useAppointmentForm } from './useAppointmentForm';

/** A new valuation is with its property's owner, until the user edits its people. */
export function useDefaultAttendee(links: AppointmentLinks | undefined, isNew: boolean): void {
  const { values } = useAppointmentForm();
  const [isEnabled] = useState(isNew && values.person_ids.length === 0);
  const owner = links?.contacts.find(({ id }) => id === links.property?.owner_person_id);
  const ownerId = values.type === 'valuation' && owner && !owner.deleted ? owner.id : null;

  useFieldDefaults({ person_ids: isEnabled ? compact([ownerId]) : undefined });
}
