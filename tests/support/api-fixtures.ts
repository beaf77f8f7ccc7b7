import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  errorResponseSchema,
  type Assessment,
  type Asset,
  type DisasterEvent,
  type ErrorCode,
} from '@standfast/domain';
import { sql } from 'kysely';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import type { Database } from '../../src/backend/database/database';
import { createLogger } from '../../src/backend/logger';
import {
  createAssessmentBody,
  createSignedInClient,
  postPhoto,
} from './api-requests';
import { insertAsset, insertEvent } from './records';
import { createTestServer, type TestServer } from './test-server';

/** Returns the path of every file in the server's photo directory, relative to it. */
export async function listPhotoFiles(server: TestServer): Promise<string[]> {
  const { photoDirectory } = server.dependencies.config;
  const relativePaths = await readdir(photoDirectory, { recursive: true });
  return relativePaths.filter(entry => entry.includes(path.sep)).sort();
}

/** One statement checks foreign keys only at its end. TRUNCATE would rewrite every table's files. */
async function deleteAllRecords(database: Database): Promise<void> {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely_|database_generation)'
  `.execute(database);
  const deletions = rows.map(
    ({ tablename }) =>
      sql`${sql.id(`deleted_${tablename}`)} as (delete from ${sql.id(tablename)})`,
  );
  await sql`with ${sql.join(deletions)} select`.execute(database);
}

async function resetServer(server: TestServer): Promise<void> {
  const { database, config } = server.dependencies;
  server.clock.resumeRealTime();
  server.pushGateway.sends.length = 0;
  await deleteAllRecords(database);
  await sql`
    select setval('asset_code_sequence', 1, false);
    select setval('task_code_sequence', 1, false);
  `.execute(database);
  for (const relativePath of await listPhotoFiles(server)) {
    await rm(path.join(config.photoDirectory, relativePath));
  }
}

/**
 * Vitest's `it` with fixtures, each created only for the tests that name it. The
 * tests of one file share a server, which is emptied before each of them.
 */
export const it = test
  .extend('logLines', { scope: 'file' }, (): string[] => [])
  .extend(
    'fileServer',
    { scope: 'file' },
    async ({ logLines }, { onCleanup }) => {
      const server = await createTestServer({
        // Lets a test choose its client address with X-Forwarded-For.
        environment: { TRUST_PROXY: '1' },
        logger: createLogger({ write: line => logLines.push(line) }),
      });
      onCleanup(server.close);
      return server;
    },
  )
  .extend('server', async ({ fileServer }) => {
    await resetServer(fileServer);
    return fileServer;
  })
  .extend('database', ({ server }) => server.dependencies.database)
  .extend('anonymous', ({ server }) => supertest.agent(server.url))
  .extend('admin', ({ server }) =>
    createSignedInClient(server, { role: 'admin' }),
  )
  .extend('coordinator', ({ server }) =>
    createSignedInClient(server, { role: 'coordinator' }),
  )
  .extend('assessor', ({ server }) =>
    createSignedInClient(server, { role: 'assessor' }),
  )
  .extend('contractorLead', ({ server }) =>
    createSignedInClient(server, { role: 'contractorLead' }),
  )
  .extend('event', ({ database }): Promise<DisasterEvent> =>
    insertEvent(database),
  )
  .extend('asset', ({ database }): Promise<Asset> => insertAsset(database))
  /** Posts an assessment of `asset` under `event`, by default as `assessor`. */
  .extend('postAssessment', ({ assessor, asset, event }) => {
    return (fields: Record<string, unknown> = {}, client = assessor) =>
      client.post('/assessments').send(
        createAssessmentBody({
          assetId: asset.id,
          eventId: event.id,
          ...fields,
        }),
      );
  })
  .extend('assessment', async ({ postAssessment }): Promise<Assessment> => {
    const response = await postAssessment().expect(201);
    return response.body;
  })
  /** Posts a photo of `assessment`, by default as `assessor`. */
  .extend('uploadPhoto', ({ assessor, assessment }) => {
    return (
      file: Buffer | null,
      fields: Record<string, string | number> = {},
      client = assessor,
    ) => postPhoto(client, file, { ownerId: assessment.id, ...fields });
  });

/** Asserts an error in the contract's shape, whose `fields` and message name `fieldNames`. */
export function expectError(
  response: supertest.Response,
  expectedStatus: number,
  expectedCode: ErrorCode,
  fieldNames: string[] = [],
): void {
  expect(response.status).toBe(expectedStatus);
  const { error } = errorResponseSchema.parse(response.body);
  expect(error.code).toBe(expectedCode);
  expect(Object.keys(error.fields ?? {})).toEqual(fieldNames);
  for (const fieldName of fieldNames) {
    expect(error.message).toContain(fieldName);
  }
}
