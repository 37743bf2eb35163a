// SQLite unpacks the records from one JSON parameter, which keeps most of the work per column off
// the JavaScript thread. Each record is an array, which it reads faster than an object.
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import memoize from 'lodash/memoize';

import type { TableName } from '@/types/records';

import { deals } from './schema';
import { SEARCH_COLUMN_NAMES } from './searchColumns';
import { SYNCED_TABLES } from './syncedTables';

type ColumnValues = Partial<Record<string, unknown>>;

export interface IncomingRow {
  record: ColumnValues & { id: string };
  searchColumns?: ColumnValues;
}

const listColumns = memoize((tableName: TableName) => {
  const columns: SQLiteColumn[] = Object.values(getTableColumns(SYNCED_TABLES[tableName]));
  return columns.filter((column) => column !== deals.search_text);
});

function joinColumnNames(columns: SQLiteColumn[], prefix = ''): string {
  return columns.map((column) => `${prefix}"${column.name}"`).join();
}

function joinIncomingValues(tableName: TableName, columns: SQLiteColumn[]): string {
  const values = columns.map((column) => {
    const jsonValue = `incoming.record ->> '$[${listColumns(tableName).indexOf(column)}]'`;
    const isTimestamp = column.dataType === 'custom';
    return isTimestamp ? `round(unixepoch(${jsonValue}, 'subsec') * 1000)` : jsonValue;
  });
  return values.join();
}

function buildIncomingTable(tableName: TableName, rows: IncomingRow[]): SQL {
  const columnNames = listColumns(tableName).map((column) => column.name);
  const values = rows.map(({ record, searchColumns }) =>
    columnNames.map((name) => searchColumns?.[name] ?? record[name]),
  );
  // `json_each` alone would render and parse a record's text again for each column that reads it.
  return sql`
    WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(${JSON.stringify(values)}))`;
}

const getUpsertClause = memoize((tableName: TableName) => {
  const columns = listColumns(tableName);
  const storedColumns = joinColumnNames(columns);
  const incomingColumns = joinColumnNames(columns, 'excluded.');
  // Without a WHERE clause, SQLite reads the ON of ON CONFLICT as a join constraint.
  return sql.raw(`
    INSERT INTO ${tableName} (${storedColumns})
    SELECT ${joinIncomingValues(tableName, columns)} FROM incoming WHERE true
    ON CONFLICT (id) DO UPDATE SET (${storedColumns}) = (${incomingColumns})
    WHERE ifnull(excluded.updated_at, 0) >= ifnull(updated_at, 0)
      AND (${storedColumns}) IS NOT (${incomingColumns})`);
});

const getVersionUpdateClause = memoize((tableName: TableName) => {
  const table = SYNCED_TABLES[tableName];
  const incomingVersion = joinIncomingValues(tableName, [table.updated_at]);
  const columns = listColumns(tableName).filter(
    (column) => column !== table.updated_at && !SEARCH_COLUMN_NAMES.includes(column.name),
  );
  // The unary plus keeps the planner on the primary key.
  return sql.raw(`
    UPDATE ${tableName} SET updated_at = ${incomingVersion} FROM incoming
    WHERE id = ${joinIncomingValues(tableName, [table.id])}
      AND ifnull(updated_at, 0) < ${incomingVersion}
      AND (${joinColumnNames(columns, '+')}) IS (${joinIncomingValues(tableName, columns)})
    RETURNING id`);
});

/** Stores `rows`, except those that are older than the stored row or identical to it. */
export function buildUpsertStatement(tableName: TableName, rows: IncomingRow[]): SQL {
  return sql`${buildIncomingTable(tableName, rows)} ${getUpsertClause(tableName)}`;
}

/** Advances `updated_at` where the stored row has all the other values, and returns those ids. */
export function buildVersionUpdateStatement(tableName: TableName, rows: IncomingRow[]): SQL {
  return sql`${buildIncomingTable(tableName, rows)} ${getVersionUpdateClause(tableName)}`;
}
