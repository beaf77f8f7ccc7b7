import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/database';

export const PUSH_APPLICATION_NAME = 'standfast-push';
const CHANNEL_NAME = 'push_recipients';
/** A NOTIFY payload must be under 8000 bytes, and each id takes 37. */
const MAX_IDS_PER_PAYLOAD = 200;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const RECONNECT_INTERVAL_MS = 1000;

export interface PushChannelListener {
  onRecipients: (userIds: string[]) => void;
  /** PostgreSQL does not keep what was published while the connection was down. */
  onConnect: () => void;
}

/** Passes `userIds` to the listener of every server process. */
export async function publishRecipients(
  database: Database,
  userIds: string[],
): Promise<void> {
  for (let index = 0; index < userIds.length; index += MAX_IDS_PER_PAYLOAD) {
    const payload = userIds.slice(index, index + MAX_IDS_PER_PAYLOAD).join(',');
    await sql`select pg_notify(${CHANNEL_NAME}, ${payload})`.execute(database);
  }
}

/** Listens on a dedicated connection, which it replaces when lost. Returns the function that unsubscribes. */
export async function subscribeToRecipients(
  databaseUrl: string,
  logger: Logger,
  listener: PushChannelListener,
): Promise<() => Promise<void>> {
  let activeClient: pg.Client | undefined;

  function logFailure(error: unknown): void {
    logger.warn(`push channel connection failed: ${String(error)}`);
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: PUSH_APPLICATION_NAME,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    activeClient = client;
    client.on('error', logFailure);
    client.on('end', () => {
      activeClient = undefined;
    });
    client.on('notification', ({ payload = '' }) =>
      listener.onRecipients(payload.split(',')),
    );
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL_NAME}`);
      listener.onConnect();
    } catch (error) {
      logFailure(error);
      await client.end();
    }
  }

  let connectionAttempt = connectClient();
  await connectionAttempt;
  const reconnectTimer = setInterval(() => {
    if (activeClient === undefined) {
      connectionAttempt = connectClient();
    }
  }, RECONNECT_INTERVAL_MS);

  return async () => {
    clearInterval(reconnectTimer);
    await connectionAttempt;
    await activeClient?.end();
  };
}
