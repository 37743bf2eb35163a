// SQLite unpacks the records from one JSON parameter, which keeps the work per column off the
// JavaScript thread.
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import memoize from 'lodash/memoize';

import type { TableName } from '@/types/records';

import { deals } from './schema';
import { SEARCH_COLUMN_NAMES } from './searchColumns';
import { SYNCED_TABLES } from './syncedTables';

function listColumns(tableName: TableName): SQLiteColumn[] {
  return Object.values(getTableColumns(SYNCED_TABLES[tableName]));
}

function joinColumnNames(columns: SQLiteColumn[], prefix = ''): string {
  return columns.map((column) => `${prefix}"${column.name}"`).join();
}

function buildIncomingValue(column: SQLiteColumn): string {
  const jsonValue = `incoming.record ->> '$.${column.name}'`;
  const isTimestamp = column.dataType === 'custom';
  return isTimestamp ? `round(unixepoch(${jsonValue}, 'subsec') * 1000)` : jsonValue;
}

/** `json_each` alone would render and parse a record's text again for each column that reads it. */
function buildIncomingTable(rows: object[]): SQL {
  return sql`
    WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(${JSON.stringify(rows)}))`;
}

const getUpsertClause = memoize((tableName: TableName) => {
  const columns = listColumns(tableName).filter((column) => column !== deals.search_text);
  const storedColumns = joinColumnNames(columns);
  const incomingColumns = joinColumnNames(columns, 'excluded.');
  // Without a WHERE clause, SQLite reads the ON of ON CONFLICT as a join constraint.
  return sql.raw(`
    INSERT INTO ${tableName} (${storedColumns})
    SELECT ${columns.map(buildIncomingValue).join()} FROM incoming WHERE true
    ON CONFLICT (id) DO UPDATE SET (${storedColumns}) = (${incomingColumns})
    WHERE ifnull(excluded.updated_at, 0) >= ifnull(updated_at, 0)
      AND (${storedColumns}) IS NOT (${incomingColumns})`);
});

const getVersionUpdateClause = memoize((tableName: TableName) => {
  const versionColumn = SYNCED_TABLES[tableName].updated_at;
  const incomingVersion = buildIncomingValue(versionColumn);
  const columns = listColumns(tableName).filter(
    (column) => column !== versionColumn && !SEARCH_COLUMN_NAMES.includes(column.name),
  );
  // The unary plus keeps the planner on the primary key.
  return sql.raw(`
    UPDATE ${tableName} SET updated_at = ${incomingVersion} FROM incoming
    WHERE id = incoming.record ->> '$.id' AND ifnull(updated_at, 0) < ${incomingVersion}
      AND (${joinColumnNames(columns, '+')}) IS (${columns.map(buildIncomingValue).join()})
    RETURNING id`);
});

/** Stores `rows`, except those that are older than the stored row or identical to it. */
export function buildUpsertStatement(tableName: TableName, rows: object[]): SQL {
  return sql`${buildIncomingTable(rows)} ${getUpsertClause(tableName)}`;
}

/** Advances `updated_at` where the stored row has all the other values, and returns those ids. */
export function buildVersionUpdateStatement(tableName: TableName, rows: object[]): SQL {
  return sql`${buildIncomingTable(rows)} ${getVersionUpdateClause(tableName)}`;
}
