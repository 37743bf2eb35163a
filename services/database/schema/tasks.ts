import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LinkType } from '@/types/records';

import { metadataColumns, timestamp, WHERE_ACTIVE, WHERE_DELETED } from './columns';

export const tasks = sqliteTable(
  'tasks',
  {
    ...metadataColumns,
    title: text().notNull(),
    due_at: timestamp(),
    done: integer({ mode: 'boolean' }).notNull(),
    done_at: timestamp(),
    assignee_id: text().notNull(),
    link_type: text().$type<LinkType>(),
    link_id: text(),
    search_text: text().notNull(),
  },
  (table) => [
    // Covers the tabs' filters, their counts and search.
    index('tasks_list')
      .on(table.done_at, table.due_at, table.assignee_id, table.deleted, table.search_text)
      .where(WHERE_ACTIVE),
    index('tasks_link').on(table.link_id),
    index('tasks_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);
