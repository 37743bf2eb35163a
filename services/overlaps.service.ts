import { and, eq, gt, lt } from 'drizzle-orm';

import type { Appointment } from '@/types/records';
import {
  findNextFreeRange,
  isOverlapping,
  MAX_DURATION_MINUTES,
  type TimeRange,
} from '@/utils/appointmentTimes';
import { addDays, addMinutes } from '@/utils/dates';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { appointments, properties } from './database/schema';

export interface ProposedBooking extends TimeRange, Pick<Appointment, 'assignee_id'> {
  /** Null for a new appointment. */
  id: string | null;
}

export interface Overlap {
  /** The earliest of the overlapped appointments. */
  first: Pick<Appointment, 'type' | 'starts_at'> & { address_line: string | null };
  otherCount: number;
  assigneeId: string;
  /** Null if the assignee has no long enough gap in the next day. */
  nextFreeStart: string | null;
}

/** Returns null unless `booking` overlaps another booked appointment of its assignee. */
export async function findOverlap(
  reader: Reader,
  booking: ProposedBooking,
): Promise<Overlap | null> {
  const searchStart = addMinutes(booking.starts_at, -MAX_DURATION_MINUTES);
  const searchEnd = addDays(booking.ends_at, 1);
  const nearbyAppointments = await reader
    .select({
      id: appointments.id,
      type: appointments.type,
      starts_at: appointments.starts_at,
      ends_at: appointments.ends_at,
      address_line: properties.address_line,
    })
    .from(appointments)
    .leftJoin(properties, eq(properties.id, appointments.property_id))
    .where(
      and(
        isActive(appointments),
        gt(appointments.starts_at, searchStart.toISOString()),
        lt(appointments.starts_at, searchEnd.toISOString()),
        eq(appointments.assignee_id, booking.assignee_id),
        eq(appointments.status, 'booked'),
      ),
    )
    .orderBy(appointments.starts_at);

  const otherAppointments = nearbyAppointments.filter(({ id }) => id !== booking.id);
  const overlapped = otherAppointments.filter((other) => isOverlapping(booking, other));
  if (overlapped.length === 0) {
    return null;
  }
  const freeRange = findNextFreeRange(booking, otherAppointments);
  return {
    first: overlapped[0],
    otherCount: overlapped.length - 1,
    assigneeId: booking.assignee_id,
    nextFreeStart: new Date(freeRange.ends_at) <= searchEnd ? freeRange.starts_at : null,
  };
}
