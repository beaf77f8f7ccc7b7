export type SqlValue = string | number | null;

export interface SqlConnection {
  /**
   * Runs one statement and returns its rows. A committed write is durable when
   * the promise resolves. The caller serialises calls and issues BEGIN and COMMIT.
   */
  executeSql: (sql: string, parameters: SqlValue[]) => Promise<unknown[]>;
  close: () => Promise<void>;
}

export interface SqlDriver {
  /** Creates the SQLite database if it does not exist. */
  openDatabase: (fileName: string) => Promise<SqlConnection>;
  /** The database must be closed. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
