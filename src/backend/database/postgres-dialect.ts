import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Dialect,
  type PostgresCursor,
  type PostgresPoolClient,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';
import Cursor from 'pg-cursor';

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

/**
 * When the connection is lost, pg-cursor's `read` and `close` can wait forever
 * for PostgreSQL's reply, and `client` would never return to the pool.
 */
function openCursor(
  client: pg.PoolClient,
  cursor: Cursor<unknown>,
): PostgresCursor<unknown> {
  client.query(cursor);
  return {
    read: rowCount =>
      new Promise((resolve, reject) => {
        client.once('error', reject);
        cursor
          .read(rowCount)
          .finally(() => client.off('error', reject))
          .then(resolve, reject);
      }),
    close: () => {
      // pg holds the client's next query until the cursor has closed.
      void cursor.close();
      return Promise.resolve();
    },
  };
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  function sendQuery(
    query: string | Cursor<unknown>,
    values: unknown[],
  ): unknown {
    if (typeof query !== 'string') {
      return openCursor(client, query);
    }
    // pg prepares a statement that has a name, which Kysely has no way to pass.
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
          connect: () => pool.connect().then(adaptClient),
          end: () => pool.end(),
        },
      }),
    createIntrospector: database => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  };
}
