import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { TableName } from '@/types/records';

import { isOneOf } from './conditions';
import type { Transaction } from './database';
import { deals } from './schema';

const LINK_COLUMNS: Partial<Record<TableName, SQLiteColumn>> = {
  deals: deals.id,
  people: deals.applicant_id,
  properties: deals.property_id,
};

const LINKED_SEARCH_TEXT = sql`
  ifnull((SELECT search_text FROM properties WHERE id = deals.property_id), '') || ' ' ||
  ifnull((SELECT search_text FROM people WHERE id = deals.applicant_id), '')`;

/**
 * Call after the rows with `ids` are stored or removed. Without this copy, a search with few matches
 * would look up the property and applicant of every deal.
 */
export async function refreshDealSearchText(
  transaction: Transaction,
  tableName: TableName,
  ids: string[],
): Promise<void> {
  const linkColumn = LINK_COLUMNS[tableName];
  if (linkColumn) {
    await transaction.run(sql`
      UPDATE deals SET search_text = ${LINKED_SEARCH_TEXT}
      WHERE ${isOneOf(linkColumn, ids)} AND search_text <> ${LINKED_SEARCH_TEXT}`);
  }
}
