import type { Role } from '@standfast/domain';
import type supertest from 'supertest';
import type { Database } from '../../../src/backend/database/database';
import type { SignedInClient } from './requests';

export type JsonBody = Record<string, unknown>;

export interface WriteRequest<Body = JsonBody> {
  /** Replaces `:id` in the route. */
  recordId?: string;
  body: Body;
}

/** Inserts the records that a valid request refers to, and returns that request. */
export type RequestFactory = (
  database: Database,
  client: SignedInClient,
) => Promise<WriteRequest>;

export type WriteRoute = [
  route: string,
  role: Role,
  createRequest: RequestFactory,
];

/** `route` is a method and a path, such as `PATCH /assets/:id`. */
export function sendWriteRequest(
  client: supertest.Agent,
  route: string,
  { recordId = '', body }: WriteRequest<JsonBody | string>,
): supertest.Test {
  const [method, path = ''] = route.split(' ');
  const url = path.replace(':id', recordId);
  const request = method === 'PATCH' ? client.patch(url) : client.post(url);
  return request.type('json').send(body);
}
