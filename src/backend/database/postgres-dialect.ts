import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type PostgresPoolClient,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';
import Cursor from 'pg-cursor';

/** The comment with which `prepareQuery` starts a statement. */
const STATEMENT_NAME_PATTERN = /^\/\* (\w+) \*\//;

/** A transaction that is declared `read write` takes the feed's lock in the round trip of BEGIN. */
class FeedLockingDriver extends PostgresDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings: TransactionSettings,
  ): Promise<void> {
    if (settings.accessMode === 'read write') {
      await connection.executeQuery(
        CompiledQuery.raw('begin; select acquire_shared_feed_lock()'),
      );
    } else {
      await super.beginTransaction(connection, settings);
    }
  }
}

/** pg prepares a statement that has a name, which Kysely has no way to pass. */
function addStatementNames(client: pg.PoolClient): PostgresPoolClient {
  function sendQuery(query: string | Cursor, values: unknown[]): unknown {
    if (typeof query !== 'string') {
      return client.query(query);
    }
    const name = STATEMENT_NAME_PATTERN.exec(query)?.[1];
    return client.query(name ? { name, text: query } : query, values);
  }
  return {
    query: sendQuery as PostgresPoolClient['query'],
    release: shouldDestroy => client.release(shouldDestroy),
  };
}

export function createPostgresDialect(pool: pg.Pool): Dialect {
  return {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () =>
      new FeedLockingDriver({
        cursor: Cursor,
        pool: {
          connect: () => pool.connect().then(addStatementNames),
          end: () => pool.end(),
        },
      }),
    createIntrospector: database => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  };
}
