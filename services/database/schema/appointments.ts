import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AppointmentStatus, AppointmentType, ValuationOutcome } from '@/types/records';

import { metadataColumns, timestamp, WHERE_ACTIVE, WHERE_DELETED } from './columns';

export const appointments = sqliteTable(
  'appointments',
  {
    ...metadataColumns,
    type: text().$type<AppointmentType>().notNull(),
    starts_at: timestamp().notNull(),
    ends_at: timestamp().notNull(),
    property_id: text(),
    person_ids: text({ mode: 'json' }).$type<string[]>().notNull(),
    assignee_id: text().notNull(),
    status: text().$type<AppointmentStatus>().notNull(),
    suggested_price: integer(),
    valuation_outcome: text().$type<ValuationOutcome>(),
    lost_reason: text(),
    notes: text(),
  },
  (table) => [
    index('appointments_start').on(table.starts_at).where(WHERE_ACTIVE),
    index('appointments_property').on(table.property_id, table.starts_at),
    index('appointments_open_valuations')
      .on(table.valuation_outcome, table.starts_at)
      .where(
        sql`deleted = 0 AND type = 'valuation' AND status = 'attended' AND valuation_outcome IS NULL`,
      ),
    index('appointments_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);

/** An index of `appointments.person_ids`, which `upsertRecords` maintains. */
export const appointmentPeople = sqliteTable(
  'appointment_people',
  { appointment_id: text().notNull(), person_id: text().notNull() },
  (table) => [primaryKey({ columns: [table.person_id, table.appointment_id] })],
);
