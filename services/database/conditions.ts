import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getSearchTerms } from '@/utils/searchText';

/** Uses a literal, because SQLite cannot match a partial index against a bound parameter. */
export function isActive(table: { deleted: SQLiteColumn }): SQL {
  return sql`${table.deleted} = 0`;
}

/** Binds `values` as one parameter, so their number has no limit. */
export function isOneOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Returns undefined for a blank `query`, which drizzle's `and` and `where` ignore. */
export function matchesSearch(searchText: SQLWrapper, query: string): SQL | undefined {
  return and(...getSearchTerms(query).map((term) => sql`instr(${searchText}, ${term}) > 0`));
}
