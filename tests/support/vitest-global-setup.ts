import {
  connectToDatabaseServer,
  DatabaseConnectionError,
  getDatabaseUrl,
} from '../../dev/backend/database-url';

/** Reports an unreachable PostgreSQL server once, instead of in every test. */
export async function setup(): Promise<void> {
  try {
    const client = await connectToDatabaseServer(getDatabaseUrl());
    await client.end();
  } catch (error) {
    if (!(error instanceof DatabaseConnectionError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
