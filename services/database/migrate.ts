import type { SqliteConnection } from '@/types/device/storage';

import MIGRATION_SCRIPTS from './migrations/scripts.generated.json';
import { runInTransaction } from './transaction';

/** Applies the missing migrations. `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [[userVersion]] = await connection.executeStatement('PRAGMA user_version', []);
  for (let index = Number(userVersion); index < MIGRATION_SCRIPTS.length; index++) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(MIGRATION_SCRIPTS[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
