import type { DiaryAppointment } from '@/types/diary';

import { filterByDay } from './diaryLayout';

export type AgendaItem =
  | { type: 'heading'; key: string; dayIndex: number }
  | { type: 'appointment'; key: string; appointment: DiaryAppointment };

/**
 * Lists `appointments`, which are in start order, under each of `days` that they overlap. While
 * `hasNextPage`, it stops at the last loaded day, so that a new page only appends items.
 */
export function buildAgendaItems(
  appointments: DiaryAppointment[],
  days: Date[],
  hasNextPage: boolean,
): AgendaItem[] {
  const lastAppointment = appointments.at(-1);
  const loadedDays =
    hasNextPage && lastAppointment
      ? days.filter((day) => day <= new Date(lastAppointment.starts_at))
      : days;

  return loadedDays.flatMap((day, dayIndex): AgendaItem[] => [
    { type: 'heading', key: String(dayIndex), dayIndex },
    ...filterByDay(appointments, day).map((appointment): AgendaItem => ({
      type: 'appointment',
      key: `${dayIndex}/${appointment.id}`,
      appointment,
    })),
  ]);
}
