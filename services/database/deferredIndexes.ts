// Each commit of a large first sync would rewrite most pages of every index. Building an index
// once, from sorted rows, is faster.
import { is, SQL, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';
import { deals } from './schema';
import { SYNCED_TABLES } from './syncedTables';

/** `refreshDealSearchText` needs the indexes of `deals` during the sync. */
const DEFERRED_INDEXES = Object.values(SYNCED_TABLES)
  .filter((table) => table !== deals)
  .flatMap((table) => getTableConfig(table).indexes.map((index) => index.config));

export async function dropDeferredIndexes(transaction: Transaction): Promise<void> {
  for (const { name } of DEFERRED_INDEXES) {
    await transaction.run(sql`DROP INDEX IF EXISTS ${sql.identifier(name)}`);
  }
}

export async function createDeferredIndexes(transaction: Transaction): Promise<void> {
  for (const { name, table, columns, where } of DEFERRED_INDEXES) {
    const keys = columns.map((column) => (is(column, SQL) ? column : sql.identifier(column.name)));
    await transaction.run(sql`
      CREATE INDEX IF NOT EXISTS ${sql.identifier(name)} ON ${table} ${keys}
      ${where && sql`WHERE ${where}`}`);
  }
}
