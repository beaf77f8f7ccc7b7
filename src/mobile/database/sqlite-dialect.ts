import { Mutex } from 'async-mutex';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../device/sql-driver';

/** SQLite rolls back by itself on a full disk, and this second error would hide that cause. */
function ignoreMissingTransaction(error: unknown): void {
  if (!String(error).includes('no transaction is active')) {
    throw error;
  }
}

function createDriver(sqlConnection: SqlConnection): Driver {
  // There is one connection. Without the mutex, a statement issued during another
  // caller's transaction would join it, and be discarded by its rollback.
  const mutex = new Mutex();

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const rows = await sqlConnection.executeSql(sql, [
        ...parameters,
      ] as SqlValue[]);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await sqlConnection.executeSql(sql, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => mutex.acquire().then(() => connection),
    releaseConnection() {
      mutex.release();
      return Promise.resolve();
    },
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () =>
      executeStatement('rollback').catch(ignoreMissingTransaction),
    destroy: () => mutex.runExclusive(sqlConnection.close),
  };
}

export function createSqliteDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
