import Database from 'libsql';
import memoize from 'lodash/memoize';

import type { SqliteConnection } from '@/types/device/storage';

/** Unlike the phone's connection, it prepares each statement once. Preparing is the main cost. */
export function openCachingConnection(filePath: string): SqliteConnection {
  const database = new Database(filePath);
  const prepareStatement = memoize((source: string) => {
    const statement = database.prepare(source);
    const hasRows = statement.columns().length > 0;
    return { statement: hasRows ? statement.raw() : statement, hasRows };
  });

  return {
    executeScript: async (script) => void database.exec(script),
    async executeStatement(source, parameters) {
      const { statement, hasRows } = prepareStatement(source);
      if (hasRows) {
        return statement.all(parameters) as unknown[][];
      }
      statement.run(parameters);
      return [];
    },
    close: async () => void database.close(),
  };
}
