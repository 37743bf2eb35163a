import Database from 'libsql';

import type { SqliteConnection } from '@/types/device/storage';

/** Real SQLite for Node, behind the interface of the phone's connection. */
export function openNodeConnection(filePath = ':memory:'): SqliteConnection {
  const database = new Database(filePath);
  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(source, parameters) {
      const statement = database.prepare(source);
      if (statement.columns().length === 0) {
        statement.run(parameters);
        return [];
      }
      return statement.raw().all(parameters) as unknown[][];
    },
    async close() {
      database.close();
    },
  };
}
