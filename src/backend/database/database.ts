import type { Timestamp } from '@standfast/domain';
import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { ColumnNamePlugin } from './column-name-plugin';
import { createPostgresDialect } from './postgres-dialect';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 20_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const LOCK_TIMEOUT_MS = 10_000;
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 15_000;

export type Database = Kysely<Tables>;

/** Rewrites UTC text such as `2025-03-10 15:04:05.12+00` directly; `Date` is several times slower. */
function parseTimestamp(text: string): Timestamp {
  if (!text.endsWith('+00')) {
    return new Date(text).toISOString();
  }
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Makes columns arrive in the types of the API contracts. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, parseTimestamp);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'standfast',
    // JIT compilation takes longer than the analysis and export queries that trigger it.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types: createTypeParsers(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a host that restarted without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // A feed reader that waits for a stalled writer blocks all new writers.
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  });

  // An `error` event without a listener ends the process, and the pool listens
  // to a client only while it is idle.
  pool.on('connect', client => {
    client.on('error', error => {
      logger.warn(`database connection failed: ${error.message}`);
    });
  });
  pool.on('error', () => logger.debug('removed a failed idle connection'));
  return pool;
}

/** `destroy()` on the result also ends `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: createPostgresDialect(pool),
    plugins: [new ColumnNamePlugin()],
  });
}
