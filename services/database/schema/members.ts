import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MemberRole } from '@/types/records';

import { metadataColumns } from './columns';

export const members = sqliteTable('members', {
  ...metadataColumns,
  display_name: text().notNull(),
  email: text().notNull(),
  phone: text(),
  role: text().$type<MemberRole>().notNull(),
  notify_appointments: integer({ mode: 'boolean' }).notNull(),
  notify_assignments: integer({ mode: 'boolean' }).notNull(),
});
