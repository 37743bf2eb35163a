import { sql } from 'drizzle-orm';
import map from 'lodash/map';

import type { LocalRecord, TableName } from '@/types/records';

import { isOneOf } from './conditions';
import type { Transaction } from './database';
import { refreshDealSearchText } from './dealSearchText';
import {
  buildUpsertStatement,
  buildVersionUpdateStatement,
  type IncomingRow,
} from './recordStatements';
import { appointments } from './schema';
import { SEARCH_COLUMN_BUILDERS } from './searchColumns';

/** Stores whole records. An older version never replaces a newer one; an equal version does. */
export async function upsertRecords<Table extends TableName>(
  transaction: Transaction,
  tableName: Table,
  records: LocalRecord<Table>[],
): Promise<void> {
  const buildSearchColumns = SEARCH_COLUMN_BUILDERS[tableName];
  const rows = records.map((record) => ({ record, searchColumns: buildSearchColumns?.(record) }));

  if (tableName === 'appointments') {
    await upsertAppointmentRows(transaction, rows);
  } else {
    await upsertRows(transaction, tableName, rows);
  }
  await refreshDealSearchText(transaction, tableName, map(records, 'id'));
}

/**
 * Has the result of `upsertRecords`, and is faster if most records differ only in their version.
 * An update rewrites the index entries of every column that it sets, changed or not.
 */
export async function upsertConfirmedRecords<Table extends TableName>(
  transaction: Transaction,
  tableName: Table,
  records: LocalRecord<Table>[],
): Promise<void> {
  const rows = records.map((record) => ({ record }));
  const updatedRows = await transaction.values<[string]>(
    buildVersionUpdateStatement(tableName, rows),
  );
  const updatedIds = new Set(updatedRows.flat());
  if (updatedIds.size > 0) {
    transaction.markChanged(tableName);
  }
  const otherRecords = records.filter((record) => !updatedIds.has(record.id));
  if (otherRecords.length > 0) {
    await upsertRecords(transaction, tableName, otherRecords);
  }
}

async function upsertRows(
  transaction: Transaction,
  tableName: TableName,
  rows: IncomingRow[],
): Promise<void> {
  await transaction.run(buildUpsertStatement(tableName, rows));
  const [[changedRowCount]] = await transaction.values<[number]>(sql`SELECT changes()`);
  if (changedRowCount > 0) {
    transaction.markChanged(tableName);
  }
}

/** Also replaces the appointments' entries in `appointment_people`. */
async function upsertAppointmentRows(transaction: Transaction, rows: IncomingRow[]): Promise<void> {
  const appointmentIds = rows.map(({ record }) => record.id);
  const storedPairs = sql`
    SELECT person.value, appointments.id
    FROM appointments, json_each(appointments.person_ids) AS person
    WHERE ${isOneOf(appointments.id, appointmentIds)}`;

  await transaction.run(
    sql`DELETE FROM appointment_people WHERE (person_id, appointment_id) IN (${storedPairs})`,
  );
  await upsertRows(transaction, 'appointments', rows);
  await transaction.run(
    sql`INSERT OR IGNORE INTO appointment_people (person_id, appointment_id) ${storedPairs}`,
  );
}
