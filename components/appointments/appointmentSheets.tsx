import { FeedbackSheet } from '@/components/feedback/FeedbackSheet';
import { TaskFormSheet } from '@/components/tasks/TaskFormSheet';
import { ValuationResultSheet } from '@/components/valuations/ValuationResultSheet';
import { openSheet } from '@/hooks/sheetStore';
import type { FormPrefill } from '@/types/quickAdd';
import type { Appointment } from '@/types/records';
import {
  formatAppointmentTitle,
  formatFollowUpTitle,
  getPropertyDefaults,
} from '@/utils/appointments';

import { AppointmentFormSheet } from './AppointmentFormSheet';
import type { LinkedAppointment } from './types';

export function buildAppointmentPrefill({ appointment, links }: LinkedAppointment): FormPrefill {
  const { property, attendees, viewers } = links;
  const name = formatAppointmentTitle(appointment.type, property, attendees[0], appointment.notes);
  const applicant =
    appointment.type === 'valuation' ? null : viewers.find((person) => !person.deleted);
  return {
    source: { type: 'appointment', id: appointment.id, name },
    personId: [...viewers, ...attendees].find((person) => !person.deleted)?.id,
    applicantId: applicant?.id ?? null,
    propertyId: property?.deleted ? null : property?.id,
    propertyDefaults: appointment.property_id ? undefined : getPropertyDefaults(appointment),
  };
}

export function openFollowUpSheet({ appointment, links }: LinkedAppointment): void {
  openSheet(
    <TaskFormSheet
      prefill={buildAppointmentPrefill({ appointment, links })}
      defaultTitle={formatFollowUpTitle(appointment.type, links.property)}
    />,
  );
}

export function openRepeatBookingSheet(appointment: Appointment): void {
  openSheet(<AppointmentFormSheet template={appointment} />);
}

/** Asks how an attended viewing or valuation went. Other types have no result to record. */
export function openResultSheet({ appointment, links }: LinkedAppointment): void {
  if (appointment.type === 'viewing') {
    openSheet(
      <FeedbackSheet viewing={appointment} property={links.property} viewers={links.viewers} />,
    );
  } else if (appointment.type === 'valuation') {
    openSheet(<ValuationResultSheet valuation={appointment} property={links.property} />);
  }
}
