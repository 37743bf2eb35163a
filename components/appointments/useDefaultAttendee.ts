import compact from 'lodash/compact';
import { useMemo, useState } from 'react';

import { useFieldDefault } from '@/components/deals/useFieldDefault';
import type { AppointmentLinks } from '@/services/appointments.service';

import { useAppointmentForm } from './useAppointmentForm';

/** A new valuation is with its property's owner, until the user edits its people. */
export function useDefaultAttendee(links: AppointmentLinks | undefined, isNew: boolean): void {
  const { values } = useAppointmentForm();
  const [isEnabled] = useState(isNew && values.person_ids.length === 0);
  const owner = links?.contacts.find(({ id }) => id === links.property?.owner_person_id);
  const ownerId = values.type === 'valuation' && owner && !owner.deleted ? owner.id : null;
  const defaultIds = useMemo(() => compact([ownerId]), [ownerId]);

  useFieldDefault('person_ids', isEnabled ? defaultIds : undefined);
}
