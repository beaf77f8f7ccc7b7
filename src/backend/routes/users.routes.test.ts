import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/task-fixtures';
import {
  insertContractor,
  insertUser,
  TEST_PASSWORD,
} from '../../../tests/support/records/core-records';

function createUserBody(fields = {}) {
  return {
    id: randomUUID(),
    displayName: 'Mei Chen',
    email: 'mei@example.org',
    role: 'assessor',
    ...fields,
  };
}

function acceptInviteUrl(client: supertest.Agent, inviteUrl: string) {
  return client
    .post('/auth/invite/accept')
    .send({ token: new URL(inviteUrl).hash.slice(1), password: TEST_PASSWORD });
}

describe('POST /users', () => {
  it('returns a user who has not joined, and an invite URL', async ({
    admin,
  }) => {
    const response = await admin.post('/users').send(createUserBody());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      user: { email: 'mei@example.org', active: true, hasJoined: false },
      inviteUrl: expect.stringMatching(/\/invite#\w{4}-\w{4}-\w{4}$/),
    });
  });

  it('sets hasJoined when the invite is accepted', async ({
    admin,
    anonymous,
  }) => {
    const { body } = await admin.post('/users').send(createUserBody());

    const response = await acceptInviteUrl(anonymous, body.inviteUrl);

    expect(response.body.user).toMatchObject({
      id: body.user.id,
      hasJoined: true,
    });
  });

  it('returns the same working invite to parallel repeats', async ({
    admin,
    anonymous,
  }) => {
    const body = createUserBody();

    const [first, second] = await Promise.all([
      admin.post('/users').send(body),
      admin.post('/users').send(body),
    ]);

    expect([first.status, second.status].sort()).toEqual([200, 201]);
    expect(second.body).toEqual(first.body);
    await acceptInviteUrl(anonymous, first.body.inviteUrl).expect(200);
  });

  it('does not restore a used invite on a repeat', async ({
    admin,
    anonymous,
  }) => {
    const userBody = createUserBody();
    const { body } = await admin.post('/users').send(userBody);
    await acceptInviteUrl(anonymous, body.inviteUrl);

    await admin.post('/users').send(userBody).expect(200);

    await acceptInviteUrl(anonymous, body.inviteUrl).expect(401);
  });

  it('returns 422 for the id of a user whom the caller did not create', async ({
    admin,
    assessor,
  }) => {
    const response = await admin
      .post('/users')
      .send(createUserBody({ id: assessor.user.id }));

    expectError(response, 422, 'id_in_use', ['id']);
  });

  it('returns 422 for an email that differs only in case', async ({
    admin,
    database,
  }) => {
    await insertUser(database, { email: 'mei@example.org' });

    const response = await admin
      .post('/users')
      .send(createUserBody({ email: 'Mei@Example.org' }));

    expectError(response, 422, 'email_in_use', ['email']);
  });

  it.for([
    { role: 'tradeStaff', contractorId: null },
    { role: 'assessor', contractorId: randomUUID() },
  ])(
    'returns 400 when contractorId does not match $role',
    async (fields, { admin }) => {
      const response = await admin.post('/users').send(createUserBody(fields));

      expectError(response, 400, 'invalid_input', ['contractorId']);
    },
  );

  it('returns 422 for a disabled firm', async ({ admin, database }) => {
    const { id: contractorId } = await insertContractor(database, {
      active: false,
    });

    const response = await admin
      .post('/users')
      .send(createUserBody({ role: 'tradeStaff', contractorId }));

    expectError(response, 422, 'contractor_disabled', ['contractorId']);
  });
});

describe('POST /users/:id/invite', () => {
  it('replaces the earlier invite', async ({ admin, anonymous }) => {
    const { body: first } = await admin.post('/users').send(createUserBody());

    const { body: second } = await admin.post(`/users/${first.user.id}/invite`);

    await acceptInviteUrl(anonymous, first.inviteUrl).expect(401);
    await acceptInviteUrl(anonymous, second.inviteUrl).expect(200);
  });
});

describe('GET /users for a contractor user', () => {
  it('lists their own firm and coordinators, with only their own email', async ({
    database,
    contractorLead,
    tradeStaff,
    coordinator,
  }) => {
    await insertUser(database, { role: 'assessor' });
    await insertUser(database, { role: 'contractorLead' });

    const { body } = await tradeStaff.get('/users');

    expect(new Set(body.items)).toEqual(
      new Set([
        tradeStaff.user,
        { ...contractorLead.user, email: null },
        { ...coordinator.user, email: null },
      ]),
    );
  });

  it("omits a coordinator's email by id", async ({
    tradeStaff,
    coordinator,
  }) => {
    await tradeStaff
      .get(`/users/${coordinator.user.id}`)
      .expect(200, { ...coordinator.user, email: null });
  });
});
