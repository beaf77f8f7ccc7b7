import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Dialect,
  type PostgresPoolClient,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';

/** The comment with which `prepareQuery` starts a statement. */
const STATEMENT_NAME_PATTERN = /^\/\* (\w+) \*\//;

/** Kysely does not export this class. */
type PostgresConnection = Parameters<PostgresDriver['rollbackTransaction']>[0];

/** A transaction that is declared `read write` takes the feed's lock in the round trip of BEGIN. */
class FeedLockingDriver extends PostgresDriver {
  override async beginTransaction(
    connection: PostgresConnection,
    settings: TransactionSettings,
  ): Promise<void> {
    if (settings.accessMode !== 'read write') {
      await super.beginTransaction(connection, settings);
      return;
    }
    try {
      await connection.executeQuery(
        CompiledQuery.raw('begin; select acquire_shared_feed_lock()'),
      );
    } catch (error) {
      // Kysely does not roll back when this method fails, and would pool the aborted transaction.
      await this.rollbackTransaction(connection);
      throw error;
    }
  }
}

/** pg prepares a statement that has a name, which Kysely has no way to pass. */
function addStatementNames(client: pg.PoolClient): PostgresPoolClient {
  function sendQuery(text: string, values: unknown[]): unknown {
    const name = STATEMENT_NAME_PATTERN.exec(text)?.[1];
    return client.query(name ? { name, text } : text, values);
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
        pool: {
          connect: () => pool.connect().then(addStatementNames),
          end: () => pool.end(),
        },
      }),
    createIntrospector: database => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  };
}
