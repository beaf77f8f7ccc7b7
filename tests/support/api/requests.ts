import { randomUUID } from 'node:crypto';
import {
  changePageSchema,
  credentialsSchema,
  type ChangePage,
  type Credentials,
  type UserNotification,
} from '@standfast/domain';
import supertest from 'supertest';
import type { NewUser } from '../../../src/backend/models/user.model';
import { createJpeg } from '../images';
import { TEST_POSITION } from '../position';
import { insertUser, TEST_PASSWORD } from '../records/core-records';
import type { TestServer } from '../test-server';

export const SMALL_JPEG = await createJpeg({ width: 16, height: 12 });

/** A supertest agent that sends the access token of `user`. */
export type SignedInClient = supertest.Agent & Credentials;

export function postLogin(
  server: TestServer,
  email: string | null,
  password = TEST_PASSWORD,
): supertest.Test {
  return supertest(server.url).post('/auth/login').send({ email, password });
}

/** Inserts a user and signs them in. */
export async function createSignedInClient(
  server: TestServer,
  overrides: Partial<NewUser>,
): Promise<SignedInClient> {
  const { email } = await insertUser(server.dependencies.database, overrides);
  const response = await postLogin(server, email).expect(200);
  const credentials = credentialsSchema.parse(response.body);
  const agent = supertest
    .agent(server.url)
    .auth(credentials.accessToken, { type: 'bearer' });
  return Object.assign(agent, credentials);
}

export function createAssessmentBody(
  fields: Record<string, unknown>,
): Record<string, unknown> {
  return {
    id: randomUUID(),
    type: 'rapid',
    rating: 'yellow',
    damageLevel: 2,
    ...TEST_POSITION,
    capturedAt: new Date().toISOString(),
    ...fields,
  };
}

export function postPhoto(
  client: SignedInClient,
  file: Buffer | null,
  fields: Record<string, string | number>,
): supertest.Test {
  const request = client.post('/photos').field({
    id: randomUUID(),
    ownerType: 'assessment',
    width: 800,
    height: 600,
    takenAt: new Date().toISOString(),
    ...fields,
  });
  return file ? request.attach('file', file, 'photo.jpg') : request;
}

export async function pullChangePage(
  client: SignedInClient,
  since?: string,
): Promise<ChangePage> {
  const response = await client
    .get('/sync/changes')
    .query({ since })
    .expect(200);
  return changePageSchema.parse(response.body);
}

export async function pullNotifications(
  client: SignedInClient,
): Promise<UserNotification[]> {
  const { changes } = await pullChangePage(client);
  return changes.notifications;
}
