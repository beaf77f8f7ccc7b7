import { randomUUID } from 'node:crypto';
import { ROLES, type Role } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError, it } from '../../../tests/support/api-fixtures';
import { createSignedInClient } from '../../../tests/support/api-requests';
import { createJpeg } from '../../../tests/support/images';

type Route = [
  method: 'get' | 'post' | 'patch',
  path: string,
  permittedRoles: readonly Role[],
];

const MANAGER_ROLES = ['admin', 'coordinator'] as const;
const AUTHENTICATED_ROUTES: Route[] = [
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
  ['get', '/assessments/:id', ROLES],
  ['post', '/assessments', ['coordinator', 'assessor']],
  ['get', '/photos/:id', ROLES],
  ['post', '/photos', ROLES],
  ['get', '/sync/changes', ROLES],
];
const ROUTES_WITH_ID = AUTHENTICATED_ROUTES.filter(([, path]) =>
  path.includes(':id'),
);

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

        const response = await client[method](url);

        expect(response.forbidden, role).toBe(!permittedRoles.includes(role));
      }
    });
  },
);

describe.for(ROUTES_WITH_ID)('%s %s', ([method, path]) => {
  it('returns 404 for an unknown id', async ({ coordinator }) => {
    const url = path.replace(':id', randomUUID());

    expectError(await coordinator[method](url).send({}), 404, 'not_found', [
      'id',
    ]);
  });

  it('returns 400 for an id that is not a UUID', async ({ coordinator }) => {
    const response = await coordinator[method](path.replace(':id', '42'));

    expectError(response, 400, 'invalid_input', ['id']);
  });
});

describe('a contractor user', () => {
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
