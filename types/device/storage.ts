export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement, and returns its rows as arrays of column values. */
  executeStatement: (statement: string, parameters: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface SecureStore {
  /** Rejects while the keychain is unavailable, which does not mean that the value is missing. */
  readValue: (key: string) => Promise<string | null>;
  writeValue: (key: string, value: string) => Promise<void>;
  deleteValue: (key: string) => Promise<void>;
}
