import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from '@/types/device/storage';
import type { Unsubscribe } from '@/types/device/system';
import type { TableName } from '@/types/records';
import { createEmitter } from '@/utils/emitter';

import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

export type LocalTableName =
  TableName | 'pending_changes' | 'failed_changes' | 'photo_uploads' | 'device_state';

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

export interface Transaction extends SqliteRemoteDatabase {
  /** Names a table whose queries must run again after the commit. */
  markChanged: (tableName: LocalTableName) => void;
}

export interface Database {
  /** For reads outside a transaction. Inside one, read through the transaction. */
  reader: Reader;
  /** `work` holds the only connection, so it must never await the network or use `reader`. */
  runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  subscribeToChanges: (listener: (tableNames: ReadonlySet<LocalTableName>) => void) => Unsubscribe;
  /** Removes the remains of deleted rows from the database file and its write-ahead log. */
  purgeDeletedContent: () => Promise<void>;
  close: () => Promise<void>;
}

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
`;

function createQueryBuilder(
  executeStatement: SqliteConnection['executeStatement'],
): SqliteRemoteDatabase {
  return drizzle(async (statement, parameters, method) => {
    const rows = await executeStatement(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await connection.executeScript(CONNECTION_SETTINGS);
  await migrateDatabase(connection);

  // One mutex keeps unrelated reads out of an open transaction on the shared connection.
  const mutex = new Mutex();
  const changes = createEmitter<ReadonlySet<LocalTableName>>();

  return {
    reader: createQueryBuilder((statement, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(statement, parameters)),
    ),

    async runTransaction(work) {
      const changedTables = new Set<LocalTableName>();
      const transaction = Object.assign(createQueryBuilder(connection.executeStatement), {
        markChanged: (tableName: LocalTableName) => void changedTables.add(tableName),
      });
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () => work(transaction)),
      );
      if (changedTables.size > 0) {
        changes.emit(changedTables);
      }
      return result;
    },

    subscribeToChanges: changes.subscribe,
    purgeDeletedContent: () =>
      mutex.runExclusive(() =>
        connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
      ),
    close: () => mutex.runExclusive(connection.close),
  };
}

/** Returns a view of `database` that refuses to write once `signal` is aborted. */
export function bindDatabaseToSignal(database: Database, signal: AbortSignal): Database {
  return {
    ...database,
    runTransaction: (work) =>
      database.runTransaction(async (transaction) => {
        if (signal.aborted) {
          throw new Error('runTransaction was called after its signal was aborted');
        }
        return work(transaction);
      }),
  };
}
