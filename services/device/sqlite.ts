import { getRandomBytesAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SecureStore, SqliteConnection, SqlValue } from '@/types/device/storage';

const DATABASE_NAME = 'fanlight.db';
const ENCRYPTION_KEY_NAME = 'database_key';
const ENCRYPTION_KEY_BYTES = 32;

export async function openEncryptedConnection(secureStore: SecureStore): Promise<SqliteConnection> {
  const hexKey =
    (await secureStore.readValue(ENCRYPTION_KEY_NAME)) ?? (await resetEncryptionKey(secureStore));
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A raw key skips SQLCipher's key derivation, which would slow every start.
  await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);

  return {
    executeScript: (script) => database.execAsync(script),
    executeStatement: (statement, parameters) => executeStatement(database, statement, parameters),
    close: () => database.closeAsync(),
  };
}

/** A file without its key, such as one restored from a backup, is unreadable and is replaced. */
async function resetEncryptionKey(secureStore: SecureStore): Promise<string> {
  // `deleteDatabaseAsync` rejects for a missing file, and opening creates one.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);

  const keyBytes = await getRandomBytesAsync(ENCRYPTION_KEY_BYTES);
  const hexKey = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStore.writeValue(ENCRYPTION_KEY_NAME, hexKey);
  return hexKey;
}

async function executeStatement(
  database: SQLiteDatabase,
  source: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}
