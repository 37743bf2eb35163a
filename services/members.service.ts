import { sql } from 'drizzle-orm';

import type { Member } from '@/types/records';

import type { Reader } from './database/database';
import { members } from './database/schema';

/** Includes removed members, whose names history still shows. */
export function listMembers(reader: Reader): Promise<Member[]> {
  return reader
    .select()
    .from(members)
    .orderBy(sql`${members.display_name} COLLATE NOCASE`);
}
