import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://standfast:standfast@127.0.0.1:5432/standfast';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

/** The message says what to fix. Print it without the stack trace. */
export class DatabaseConnectionError extends Error {
  constructor(address: string, reason: string) {
    super(
      [
        `Cannot connect to PostgreSQL at ${address}: ${reason}`,
        'Start PostgreSQL and, as its superuser, create the role:',
        "  CREATE ROLE standfast LOGIN CREATEDB PASSWORD 'standfast';",
        'Or set DATABASE_URL to the address of a role that has CREATEDB.',
      ].join('\n'),
    );
    this.name = 'DatabaseConnectionError';
  }
}

export function getDatabaseUrl(environment = process.env): string {
  const databaseUrl = environment.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new DatabaseConnectionError('DATABASE_URL', 'the value is not a URL');
  }
  return databaseUrl;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function removePassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = '';
  url.searchParams.delete('password');
  return url.href;
}

async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client;
}

/**
 * Returns a connection for creating and dropping databases; the caller ends it.
 * The database that `databaseUrl` names need not exist.
 */
export async function connectToDatabaseServer(
  databaseUrl: string,
): Promise<pg.Client> {
  try {
    return await connectClient(databaseUrl).catch((error: unknown) => {
      if (
        error instanceof pg.DatabaseError &&
        error.code === UNKNOWN_DATABASE_SQLSTATE
      ) {
        return connectClient(
          replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
        );
      }
      throw error;
    });
  } catch (error) {
    // A refused connection to a host with several addresses has an empty message.
    const reason = error instanceof Error ? error.message : '';
    throw new DatabaseConnectionError(
      removePassword(databaseUrl),
      reason || 'connection refused',
    );
  }
}
