import pg from 'pg';
import { replaceDatabaseName } from './database-url';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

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

function createConnectionError(databaseUrl: string, cause: unknown): Error {
  // A refused connection to a host with several addresses has an empty message.
  const reason =
    (cause instanceof Error && cause.message) || 'connection refused';
  return new Error(
    [
      `Cannot connect to PostgreSQL at ${removePassword(databaseUrl)}: ${reason}`,
      'Start PostgreSQL and, as its superuser, create the role:',
      "  CREATE ROLE standfast LOGIN CREATEDB PASSWORD 'standfast';",
      'Or set DATABASE_URL to the address of a role that has CREATEDB.',
    ].join('\n'),
  );
}

async function connectToServer(databaseUrl: string): Promise<pg.Client> {
  try {
    return await connectClient(databaseUrl);
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_SQLSTATE
    ) {
      return connectClient(
        replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
      );
    }
    throw error;
  }
}

/**
 * Runs a server-level statement, such as `create database`, on its own connection.
 * The database that `databaseUrl` names need not exist.
 */
export async function queryDatabaseServer(
  databaseUrl: string,
  statement: string,
  parameters?: string[],
): Promise<pg.QueryResult> {
  const client = await connectToServer(databaseUrl).catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}
