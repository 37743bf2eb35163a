import { eq, sql } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import type { RecordLink } from '@/types/records';
import type { TimelineEntry, TimelineKind, TimelineSource } from '@/types/timeline';

import { isOneOf } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import type { PageRange } from './database/queries';
import {
  activities,
  appointments,
  deals,
  offers,
  people,
  properties,
  stageChanges,
  viewingFeedback,
} from './database/schema';
import { ADDRESS_COLUMNS, NAME_COLUMNS } from './labelColumns';
import { buildTimelineEventsQuery } from './timelineEvents';

export const TIMELINE_TABLES: LocalTableName[] = [
  'activities',
  'appointments',
  'viewing_feedback',
  'deals',
  'stage_changes',
  'offers',
  'people',
  'properties',
  'pending_changes',
];

function listEvents(reader: Reader, link: RecordLink, range: PageRange) {
  // Records of one write share a time. `kind` and `record_id` give every device the same order.
  const page = sql`${buildTimelineEventsQuery(link)}
    ORDER BY occurred_at DESC, kind DESC, record_id LIMIT ${range.limit} OFFSET ${range.offset}`;

  return reader
    .select({
      kind: sql<TimelineKind>`events.kind`,
      record_id: sql<string>`events.record_id`,
      occurred_at: sql`events.occurred_at`.mapWith(activities.created_at),
      member_id: sql<string>`events.member_id`,
      person: { id: people.id, ...NAME_COLUMNS, erased_at: people.erased_at },
      property: { id: properties.id, ...ADDRESS_COLUMNS, kind: properties.kind },
    })
    .from(sql`(${page}) AS events`)
    .leftJoin(people, eq(people.id, sql`events.person_id`))
    .leftJoin(properties, eq(properties.id, sql`events.property_id`))
    .orderBy(sql`events.occurred_at DESC, events.kind DESC, events.record_id`);
}

async function listSources(
  reader: Reader,
  kind: TimelineKind,
  ids: string[],
): Promise<TimelineSource[]> {
  const query = reader.select();
  switch (kind) {
    case 'activity': {
      const records = await query.from(activities).where(isOneOf(activities.id, ids));
      return records.map((record) => ({ kind, record }));
    }
    case 'appointment': {
      const records = await query.from(appointments).where(isOneOf(appointments.id, ids));
      return records.map((record) => ({ kind, record }));
    }
    case 'feedback': {
      const records = await query.from(viewingFeedback).where(isOneOf(viewingFeedback.id, ids));
      return records.map((record) => ({ kind, record }));
    }
    case 'deal': {
      const records = await query.from(deals).where(isOneOf(deals.id, ids));
      return records.map((record) => ({ kind, record }));
    }
    case 'stage_change': {
      const records = await query.from(stageChanges).where(isOneOf(stageChanges.id, ids));
      return records.map((record) => ({ kind, record }));
    }
    case 'offer':
    case 'offer_decision': {
      const records = await query.from(offers).where(isOneOf(offers.id, ids));
      return records.map((record) => ({ kind, record }));
    }
  }
}

/** Lists the timeline of a person, property or deal, latest first. */
export async function listTimeline(
  reader: Reader,
  link: RecordLink,
  range: PageRange,
): Promise<TimelineEntry[]> {
  const events = await listEvents(reader, link, range);
  const sourcesByKind = await Promise.all(
    uniq(events.map((event) => event.kind)).map((kind) => {
      const ids = events.filter((event) => event.kind === kind).map((event) => event.record_id);
      return listSources(reader, kind, ids);
    }),
  );
  const sourcesById = new Map(
    sourcesByKind.flat().map((source) => [`${source.kind}:${source.record.id}`, source]),
  );

  return events.flatMap(({ kind, record_id: recordId, ...event }) => {
    const id = `${kind}:${recordId}`;
    const source = sourcesById.get(id);
    // A sync can remove a record between the two reads. It also runs this query again.
    return source ? [{ id, ...event, ...source }] : [];
  });
}
