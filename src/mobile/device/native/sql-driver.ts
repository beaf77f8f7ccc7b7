import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlDriver } from '../sql-driver';

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // On iOS, fsync does not flush the storage device's cache; F_FULLFSYNC does.
  'PRAGMA fullfsync = ON',
];

async function openDatabase(fileName: string): Promise<SqlConnection> {
  const database = await openAsync({ name: fileName });
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.execute(pragma);
    }
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  return {
    async executeSql(sql, parameters) {
      const { rows } = await database.execute(sql, parameters);
      return rows;
    },
    close: () => database.closeAsync(),
  };
}

async function deleteDatabase(fileName: string): Promise<void> {
  // op-sqlite deletes a database and its WAL files only through an open connection.
  const database = await openAsync({ name: fileName });
  database.delete();
}

export function createSqlDriver(): SqlDriver {
  return { openDatabase, deleteDatabase };
}
