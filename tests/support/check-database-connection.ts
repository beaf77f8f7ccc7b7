import { queryDatabaseServer } from '../../dev/backend/database-server';
import { getDatabaseUrl } from '../../dev/backend/database-url';

/** A global setup step. It reports an unreachable PostgreSQL server once, instead of in every test. */
export default async function checkDatabaseConnection(): Promise<void> {
  try {
    await queryDatabaseServer(getDatabaseUrl(), 'select');
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
