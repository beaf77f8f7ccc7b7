import { randomBytes } from 'node:crypto';
import { queryDatabaseServer } from '../../../dev/backend/database-server';
import {
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../../dev/backend/database-url';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

async function executeOnServer(statement: string): Promise<void> {
  await queryDatabaseServer(getDatabaseUrl(), statement);
}

/** `with (force)` fails while an autovacuum worker is connected, unless the role is a superuser. */
async function dropDatabase(name: string): Promise<void> {
  await executeOnServer(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user
  `);
  await executeOnServer(`drop database if exists ${name}`);
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `standfast_test_${randomBytes(8).toString('hex')}`;
  await executeOnServer(`create database ${name}`);
  // The data is disposable, so a commit need not wait for fsync.
  await executeOnServer(`alter database ${name} set synchronous_commit = off`);
  return {
    url: replaceDatabaseName(getDatabaseUrl(), name),
    drop: () => dropDatabase(name),
  };
}
