import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { people, properties } from './database/schema';

export interface SetupProgress {
  hasPerson: boolean;
  hasProperty: boolean;
}

async function hasActiveRecord(
  reader: Reader,
  table: typeof people | typeof properties,
): Promise<boolean> {
  const rows = await reader.select({ id: table.id }).from(table).where(isActive(table)).limit(1);
  return rows.length > 0;
}

export async function readSetupProgress(reader: Reader): Promise<SetupProgress> {
  return {
    hasPerson: await hasActiveRecord(reader, people),
    hasProperty: await hasActiveRecord(reader, properties),
  };
}
