import { and, isNull } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import type { LinkType, RecordLink } from '@/types/records';

import {
  APPOINTMENT_SUMMARY_TABLES,
  type AppointmentSummary,
  selectAppointmentSummaries,
} from './appointmentSummaries.service';
import { isActive, isOneOf } from './database/conditions';
import type { Reader } from './database/database';
import { appointments, people, properties } from './database/schema';
import { DEAL_SUMMARY_TABLES, type DealSummary, listDealsByIds } from './deals.service';
import { PERSON_SUMMARY_COLUMNS, type PersonSummary } from './people.service';
import { PROPERTY_SUMMARY_COLUMNS, type PropertySummary } from './properties.service';

export type RecentRecord =
  | { type: 'person'; record: PersonSummary }
  | { type: 'property'; record: PropertySummary }
  | { type: 'deal'; record: DealSummary }
  | { type: 'appointment'; record: AppointmentSummary };

export const RECENT_RECORD_TABLES = [...DEAL_SUMMARY_TABLES, ...APPOINTMENT_SUMMARY_TABLES];

function tagRecords<Type extends LinkType, Summary>(
  type: Type,
  records: Summary[],
): { type: Type; record: Summary }[] {
  return records.map((record) => ({ type, record }));
}

/** Keeps the order of `links`. Missing, deleted and erased records are omitted. */
export async function listRecentRecords(
  reader: Reader,
  links: RecordLink[],
): Promise<RecentRecord[]> {
  const ids = links.map((link) => link.id);
  const recentPeople = await reader
    .select(PERSON_SUMMARY_COLUMNS)
    .from(people)
    .where(and(isOneOf(people.id, ids), isActive(people), isNull(people.erased_at)));
  const recentProperties = await reader
    .select(PROPERTY_SUMMARY_COLUMNS)
    .from(properties)
    .where(and(isOneOf(properties.id, ids), isActive(properties)));
  const recentAppointments = await selectAppointmentSummaries(reader).where(
    and(isOneOf(appointments.id, ids), isActive(appointments)),
  );

  const records: RecentRecord[] = [
    ...tagRecords('person', recentPeople),
    ...tagRecords('property', recentProperties),
    ...tagRecords('deal', await listDealsByIds(reader, ids)),
    ...tagRecords('appointment', recentAppointments),
  ];
  return sortBy(records, ({ record }) => ids.indexOf(record.id));
}
