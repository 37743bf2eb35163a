import noop from 'lodash/noop';

import type { SqliteConnection } from '@/types/device/storage';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.executeScript('ROLLBACK').catch(noop);
    throw error;
  }
}
