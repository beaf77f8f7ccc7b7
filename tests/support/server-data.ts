import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../../src/backend/database/database';
import { updateGeneration } from '../../src/backend/models/generation.model';
import type { TestServer } from './test-server';

/** Returns the path of every file in the server's photo directory, relative to it. */
export async function listPhotoFiles(server: TestServer): Promise<string[]> {
  const { photoDirectory } = server.dependencies.config;
  const relativePaths = await readdir(photoDirectory, { recursive: true });
  return relativePaths.filter(entry => entry.includes(path.sep)).sort();
}

/** One statement checks foreign keys only at its end. TRUNCATE would rewrite every table's files. */
export async function deleteTableRows(
  database: Database,
  tableNames: string[],
): Promise<void> {
  const deletions = tableNames.map(
    name => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.id(name)})`,
  );
  await sql`with ${sql.join(deletions)} select`.execute(database);
}

async function listRecordTables(database: Database): Promise<string[]> {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely_|database_generation)'
  `.execute(database);
  return rows.map(row => row.tablename);
}

export async function resetServer(server: TestServer): Promise<void> {
  const { database, config } = server.dependencies;
  server.clock.resumeRealTime();
  server.pushGateway.sends.length = 0;
  await deleteTableRows(database, await listRecordTables(database));
  await sql`
    select setval('asset_code_sequence', 1, false);
    select setval('task_code_sequence', 1, false);
    select setval('change_sequence', 1, false);
  `.execute(database);
  await updateGeneration(database, randomUUID());
  for (const relativePath of await listPhotoFiles(server)) {
    await rm(path.join(config.photoDirectory, relativePath));
  }
}
