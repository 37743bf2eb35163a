import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import map from 'lodash/map';
import memoize from 'lodash/memoize';

import type { LocalRecord, TableName } from '@/types/records';

import { isOneOf } from './conditions';
import type { Transaction } from './database';
import { refreshDealSearchText } from './dealSearchText';
import { appointments, deals } from './schema';
import { SEARCH_COLUMN_BUILDERS } from './searchColumns';
import { SYNCED_TABLES } from './syncedTables';

function buildColumnExpression(column: SQLiteColumn): string {
  const jsonValue = `value ->> '$.${column.name}'`;
  const isTimestamp = column.dataType === 'custom';
  return isTimestamp ? `round(unixepoch(${jsonValue}, 'subsec') * 1000)` : jsonValue;
}

const getUpsertClauses = memoize((tableName: TableName) => {
  const tableColumns: SQLiteColumn[] = Object.values(getTableColumns(SYNCED_TABLES[tableName]));
  const columns = tableColumns.filter((column) => column !== deals.search_text);
  const storedColumns = columns.map((column) => `"${column.name}"`).join();
  const incomingColumns = columns.map((column) => `excluded."${column.name}"`).join();
  return {
    insert: sql.raw(
      `INSERT INTO ${tableName} (${storedColumns}) SELECT ${columns.map(buildColumnExpression).join()}`,
    ),
    onConflict: sql.raw(`
      ON CONFLICT (id) DO UPDATE SET (${storedColumns}) = (${incomingColumns})
      WHERE ifnull(excluded.updated_at, 0) >= ifnull(updated_at, 0)
        AND (${storedColumns}) IS NOT (${incomingColumns})`),
  };
});

/**
 * Stores whole records. An older version never replaces a newer one; an equal version does.
 * SQLite unpacks one JSON parameter, which keeps the work per column off the JavaScript thread.
 */
export async function upsertRecords<Table extends TableName>(
  transaction: Transaction,
  tableName: Table,
  records: LocalRecord<Table>[],
): Promise<void> {
  const buildSearchColumns = SEARCH_COLUMN_BUILDERS[tableName];
  const rows = buildSearchColumns
    ? records.map((record) => ({ ...record, ...buildSearchColumns(record) }))
    : records;

  if (tableName === 'appointments') {
    await upsertAppointmentRows(transaction, rows);
  } else {
    await upsertRows(transaction, tableName, rows);
  }
  await refreshDealSearchText(transaction, tableName, map(records, 'id'));
}

async function upsertRows(
  transaction: Transaction,
  tableName: TableName,
  rows: object[],
): Promise<void> {
  const { insert, onConflict } = getUpsertClauses(tableName);
  // `json_each` would render and parse a record's text again for each column that reads it.
  const incomingRows = sql`
    WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(rows)}))`;
  // Without a WHERE clause, SQLite reads the ON of ON CONFLICT as a join constraint.
  await transaction.run(sql`${incomingRows} ${insert} FROM incoming WHERE true ${onConflict}`);

  const [[changedRowCount]] = await transaction.values<[number]>(sql`SELECT changes()`);
  if (changedRowCount > 0) {
    transaction.markChanged(tableName);
  }
}

/** Also replaces the appointments' entries in `appointment_people`. */
async function upsertAppointmentRows(
  transaction: Transaction,
  rows: { id: string }[],
): Promise<void> {
  const appointmentIds = rows.map((row) => row.id);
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
