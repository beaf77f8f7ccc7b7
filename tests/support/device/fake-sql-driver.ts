import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import type { SqlDriver } from '../../../src/mobile/device/sql-driver';

export interface FakeSqlDriver extends SqlDriver {
  listDatabaseFiles: () => string[];
  /** As when the app is killed: open transactions roll back, and later statements fail. */
  closeConnections: () => void;
}

/** Runs real SQLite on files in `directory`. */
export function createFakeSqlDriver(directory: string): FakeSqlDriver {
  mkdirSync(directory, { recursive: true });
  const databases: SqliteDatabase.Database[] = [];

  return {
    async openDatabase(fileName) {
      const database = new SqliteDatabase(join(directory, fileName));
      // No test simulates a power failure, so fsync and a journal file would only cost time.
      database.pragma('synchronous = off');
      database.pragma('journal_mode = memory');
      databases.push(database);
      const statements = new Map<string, SqliteDatabase.Statement>();
      return {
        async executeSql(sql, parameters) {
          const statement = statements.get(sql) ?? database.prepare(sql);
          // Some pragmas take effect when they are prepared.
          if (!sql.startsWith('pragma')) {
            statements.set(sql, statement);
          }
          if (statement.reader) {
            return statement.all(...parameters);
          }
          statement.run(...parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },

    async deleteDatabase(fileName) {
      const path = join(directory, fileName);
      if (databases.some(database => database.open && database.name === path)) {
        throw new Error(`Database ${fileName} must be closed before deletion`);
      }
      rmSync(path, { force: true });
    },

    listDatabaseFiles: () => readdirSync(directory),

    closeConnections() {
      databases.splice(0).forEach(database => database.close());
    },
  };
}
