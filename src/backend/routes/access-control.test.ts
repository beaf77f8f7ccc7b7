import { randomUUID } from 'node:crypto';
import { ROLES, type Role } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { listAppRoutes } from '../../../tests/support/api/app-routes';
import { expectError } from '../../../tests/support/api/assertions';
import { createSignedInClient } from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createJpeg } from '../../../tests/support/images';

type Route = [
  method: 'get' | 'post' | 'patch',
  path: string,
  permittedRoles: readonly Role[],
];

const MANAGER_ROLES = ['admin', 'coordinator'] as const;
const PUBLIC_ROUTES = [
  ['get', '/health'],
  ['get', '/invite'],
  ['post', '/auth/login'],
  ['post', '/auth/invite/accept'],
  ['post', '/auth/refresh'],
  ['post', '/auth/logout'],
];
const AUTHENTICATED_ROUTES: Route[] = [
  ['post', '/auth/password', ROLES],
  ['get', '/users', ROLES],
  ['get', '/users/:id', ROLES],
  ['post', '/users', ['admin']],
  ['patch', '/users/:id', ['admin']],
  ['post', '/users/:id/invite', ['admin']],
  ['get', '/contractors', ROLES],
  ['get', '/contractors/:id', ROLES],
  ['post', '/contractors', MANAGER_ROLES],
  ['patch', '/contractors/:id', MANAGER_ROLES],
  ['get', '/events', ROLES],
  ['get', '/events/:id', ROLES],
  ['post', '/events', MANAGER_ROLES],
  ['patch', '/events/:id', MANAGER_ROLES],
  ['post', '/events/:id/close', MANAGER_ROLES],
  ['post', '/events/:id/reopen', MANAGER_ROLES],
  ['get', '/assets', ROLES],
  ['get', '/assets/:id', ROLES],
  ['post', '/assets', MANAGER_ROLES],
  ['patch', '/assets/:id', MANAGER_ROLES],
  ['post', '/assessment-assignments', MANAGER_ROLES],
  ['get', '/assessments/:id', ROLES],
  ['post', '/assessments', ['coordinator', 'assessor']],
  ['post', '/assessments/:id/void', ['coordinator']],
  ['post', '/assessments/:id/review', MANAGER_ROLES],
  ['get', '/tasks', ROLES],
  ['get', '/tasks/:id', ROLES],
  ['get', '/tasks/:id/history', ROLES],
  ['post', '/tasks', MANAGER_ROLES],
  ['patch', '/tasks/:id', MANAGER_ROLES],
  ['post', '/tasks/allocations', MANAGER_ROLES],
  ['post', '/tasks/:id/transition', ROLES],
  ['post', '/tasks/:id/assignee', ['contractorLead']],
  ['post', '/task-updates', ROLES],
  ['get', '/maintenance-schedules', ROLES],
  ['get', '/maintenance-schedules/:id', ROLES],
  ['post', '/maintenance-schedules', ['admin']],
  ['patch', '/maintenance-schedules/:id', ['admin']],
  ['get', '/events/:id/analysis', ['coordinator']],
  ['get', '/lessons', ['coordinator']],
  ['get', '/lessons/:id', ['coordinator']],
  ['post', '/lessons', ['coordinator']],
  ['patch', '/lessons/:id', ['coordinator']],
  ['post', '/assets/import', MANAGER_ROLES],
  ['post', '/assets/import/layout', MANAGER_ROLES],
  ['get', '/assets/import/template.csv', MANAGER_ROLES],
  ['get', '/exports/assets.csv', ['coordinator']],
  ['get', '/events/:id/exports/assessments.csv', ['coordinator']],
  ['get', '/events/:id/exports/tasks.csv', ['coordinator']],
  ['get', '/events/:id/exports/lessons.csv', ['coordinator']],
  ['post', '/notifications/read', ROLES],
  ['post', '/device-tokens', ROLES],
  ['get', '/photos/:id', ROLES],
  ['post', '/photos', ROLES],
  ['get', '/sync/changes', ROLES],
];
const ROUTES_WITH_ID = AUTHENTICATED_ROUTES.filter(([, path]) =>
  path.includes(':id'),
);

/** Satisfies the schema of every route with an id. */
const VALID_BODY = {
  id: randomUUID(),
  createdAt: new Date().toISOString(),
  fromStatus: 'draft',
  toStatus: 'cancelled',
  assigneeId: null,
  reason: 'Wrong building',
};

describe('the permission table', () => {
  it('has an entry for every route of the app', ({ server }) => {
    const entries = [...PUBLIC_ROUTES, ...AUTHENTICATED_ROUTES].map(
      ([method, path]) => `${method.toUpperCase()} ${path}`,
    );

    expect(new Set(listAppRoutes(server.dependencies))).toEqual(
      new Set(entries),
    );
  });
});

describe.for(AUTHENTICATED_ROUTES)(
  '%s %s',
  ([method, path, permittedRoles]) => {
    const url = path.replace(':id', randomUUID());

    it('returns 401 without an access token', async ({ anonymous }) => {
      expectError(await anonymous[method](url), 401, 'invalid_token');
    });

    it('returns 403 to exactly the roles without permission', async ({
      server,
    }) => {
      for (const role of ROLES) {
        const client = await createSignedInClient(server, { role });

        const response = await client[method](url).send({});

        if (permittedRoles.includes(role)) {
          expect(response.status, role).not.toBe(403);
        } else {
          expectError(response, 403, 'forbidden');
        }
      }
    });
  },
);

describe.for(ROUTES_WITH_ID)('%s %s', ([method, path, [role]]) => {
  it('returns 404 for an unknown id', async ({ server }) => {
    const client = await createSignedInClient(server, { role });
    const url = path.replace(':id', randomUUID());

    expectError(await client[method](url).send(VALID_BODY), 404, 'not_found', [
      'id',
    ]);
  });

  it('returns 400 for an id that is not a UUID', async ({ server }) => {
    const client = await createSignedInClient(server, { role });

    const response = await client[method](path.replace(':id', '42'));

    expectError(response, 400, 'invalid_input', ['id']);
  });
});

describe('a contractor user without tasks', () => {
  it('gets 404 for an asset', async ({ contractorLead, asset }) => {
    const response = await contractorLead.get(`/assets/${asset.id}`);

    expectError(response, 404, 'not_found', ['id']);
  });

  it('gets 404 for an assessment', async ({ contractorLead, assessment }) => {
    const response = await contractorLead.get(`/assessments/${assessment.id}`);

    expectError(response, 404, 'not_found', ['id']);
  });

  it("gets 404 for an assessment's photo", async ({
    contractorLead,
    uploadPhoto,
  }) => {
    const { body: photo } = await uploadPhoto(await createJpeg());

    const response = await contractorLead.get(`/photos/${photo.id}`);

    expectError(response, 404, 'not_found', ['id']);
  });

  it('gets 404 when adding a photo to an assessment', async ({
    contractorLead,
    uploadPhoto,
  }) => {
    const response = await uploadPhoto(await createJpeg(), {}, contractorLead);

    expectError(response, 404, 'not_found', ['ownerId']);
  });
});
