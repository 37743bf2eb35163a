import type { Appointment } from '@/types/records';

/** A viewing needs feedback once it is attended, or has ended while still booked. */
export function isFeedbackDue(
  appointment: Pick<Appointment, 'type' | 'status' | 'ends_at'>,
  hasFeedback: boolean,
  now: Date,
): boolean {
  const { type, status, ends_at: endsAt } = appointment;
  if (type !== 'viewing' || hasFeedback) {
    return false;
  }
  return status === 'attended' || (status === 'booked' && new Date(endsAt) <= now);
}
