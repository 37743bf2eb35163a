import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import { MAX_APPOINTMENT_HOURS } from '@/constants/limits';
import type { DiaryAppointment, DiaryFilter, OverviewInterval } from '@/types/diary';
import { addDays, addMinutes } from '@/utils/dates';

import { HAS_FEEDBACK } from './appointmentSummaries.service';
import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { countRows, type PageRange } from './database/queries';
import { appointments, people, properties } from './database/schema';
import { ADDRESS_COLUMNS, FIRST_PERSON_ID, NAME_COLUMNS } from './labelColumns';

const NOTES_EXCERPT_LENGTH = 80;

const DIARY_COLUMNS = {
  id: appointments.id,
  type: appointments.type,
  status: appointments.status,
  starts_at: appointments.starts_at,
  ends_at: appointments.ends_at,
  assignee_id: appointments.assignee_id,
  property: ADDRESS_COLUMNS,
  person: NAME_COLUMNS,
  person_count: sql<number>`json_array_length(${appointments.person_ids})`,
  has_feedback: HAS_FEEDBACK,
  notes_excerpt: sql<string | null>`substr(${appointments.notes}, 1, ${NOTES_EXCERPT_LENGTH})`,
};

function overlapsDays(days: Date[]): SQL | undefined {
  return and(
    lt(appointments.starts_at, addDays(days[0], days.length).toISOString()),
    gt(appointments.ends_at, days[0].toISOString()),
  );
}

function matchesFilter({ days, assigneeId }: DiaryFilter): SQL | undefined {
  // The longest duration gives the scan of the `starts_at` index a lower bound.
  const earliestStart = addMinutes(days[0], -MAX_APPOINTMENT_HOURS * 60);
  return and(
    isActive(appointments),
    gt(appointments.starts_at, earliestStart.toISOString()),
    overlapsDays(days),
    assigneeId === null ? undefined : eq(appointments.assignee_id, assigneeId),
  );
}

/** Without `range`, lists the whole period, as a time grid needs. */
export function listDiaryAppointments(
  reader: Reader,
  filter: DiaryFilter,
  range?: PageRange,
): Promise<DiaryAppointment[]> {
  const query = reader
    .select(DIARY_COLUMNS)
    .from(appointments)
    .leftJoin(properties, eq(properties.id, appointments.property_id))
    .leftJoin(people, eq(people.id, FIRST_PERSON_ID))
    .where(matchesFilter(filter))
    .orderBy(appointments.starts_at, appointments.id);
  return range ? query.limit(range.limit).offset(range.offset) : query;
}

/** Appointments that would draw the same bar are read once. */
export function listOverviewIntervals(
  reader: Reader,
  filter: DiaryFilter,
): Promise<OverviewInterval[]> {
  return reader
    .selectDistinct({
      type: appointments.type,
      status: appointments.status,
      starts_at: sql<number>`${appointments.starts_at}`,
      ends_at: sql<number>`${appointments.ends_at}`,
    })
    .from(appointments)
    .where(matchesFilter(filter));
}

export function countDiaryAppointments(reader: Reader, filter: DiaryFilter): Promise<number> {
  return countRows(reader, appointments, matchesFilter(filter));
}

/** Returns one count for each of `filter.days`. An overnight appointment counts on both days. */
export async function countAppointmentsByDay(
  reader: Reader,
  filter: DiaryFilter,
): Promise<number[]> {
  const dayCounts = filter.days.map((day) => sql`count(*) FILTER (WHERE ${overlapsDays([day])})`);
  const [counts] = await reader.values<number[]>(
    sql`SELECT ${sql.join(dayCounts, sql`, `)} FROM ${appointments} WHERE ${matchesFilter(filter)}`,
  );
  return counts;
}
