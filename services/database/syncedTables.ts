import type { LocalRecord, TableName } from '@/types/records';

import * as schema from './schema';

/** `satisfies` fails when a device table lacks a field of its generated API type. */
export const SYNCED_TABLES = {
  members: schema.members,
  people: schema.people,
  properties: schema.properties,
  photos: schema.photos,
  appointments: schema.appointments,
  deals: schema.deals,
  stage_changes: schema.stageChanges,
  tasks: schema.tasks,
  activities: schema.activities,
  viewing_feedback: schema.viewingFeedback,
  offers: schema.offers,
} satisfies { [Table in TableName]: { $inferSelect: LocalRecord<Table> } };

export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_TABLES) as TableName[];
