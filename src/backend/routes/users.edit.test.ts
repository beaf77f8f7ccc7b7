import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import type { SignedInClient } from '../../../tests/support/api/requests';
import {
  fetchHistory,
  fetchTask,
} from '../../../tests/support/api/task-requests';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/task-fixtures';
import { insertUser } from '../../../tests/support/records/core-records';
import { updateUser } from '../models/user.model';

function patchUser(
  client: SignedInClient,
  { user }: SignedInClient,
  patch: object,
) {
  return client.patch(`/users/${user.id}`).send(patch);
}

describe('PATCH /users/:id', () => {
  it('lets a user change their own name and phone', async ({ tradeStaff }) => {
    const profile = { displayName: 'Sam Okafor', phone: '0491 570 158' };

    const response = await patchUser(tradeStaff, tradeStaff, profile);

    expect(response.body).toMatchObject(profile);
  });

  it.for([
    { role: 'admin' },
    { email: 'new@example.org' },
    { contractorId: null },
    { active: false },
  ])(
    'returns 403 when a user sets their own %j',
    async (patch, { coordinator }) => {
      expectError(
        await patchUser(coordinator, coordinator, patch),
        403,
        'forbidden',
      );
    },
  );

  it('returns the user for an empty patch', async ({ admin, assessor }) => {
    await patchUser(admin, assessor, {}).expect(200, assessor.user);
  });

  it("returns 422 for another user's email", async ({ admin, assessor }) => {
    const response = await patchUser(admin, assessor, {
      email: admin.user.email,
    });

    expectError(response, 422, 'email_in_use', ['email']);
  });

  it('returns 400 for a government role that keeps a firm', async ({
    admin,
    tradeStaff,
  }) => {
    const response = await patchUser(admin, tradeStaff, { role: 'assessor' });

    expectError(response, 400, 'invalid_input', ['contractorId']);
  });

  it("rejects a disabled user's token on the next request", async ({
    admin,
    assessor,
  }) => {
    await patchUser(admin, assessor, { active: false });

    expectError(await assessor.get('/events'), 401, 'invalid_token');
  });
});

describe('the last active admin', () => {
  it.for([{ active: false }, { role: 'coordinator' }])(
    'gets 422 for %j',
    async (patch, { admin, database }) => {
      await insertUser(database, { role: 'admin', active: false });

      expectError(await patchUser(admin, admin, patch), 422, 'last_admin');
    },
  );

  it('can be demoted once there is another', async ({ admin, database }) => {
    await insertUser(database, { role: 'admin' });

    await patchUser(admin, admin, { role: 'coordinator' }).expect(200);
  });

  it('gets 422 when the other admin is disabled concurrently', async ({
    admin,
    database,
  }) => {
    const otherAdmin = await insertUser(database, { role: 'admin' });
    const transaction = await openTransaction(database);
    await updateUser(transaction, otherAdmin.id, { active: false });

    const request = await runUntilBlocked(
      database,
      patchUser(admin, admin, { active: false }),
    );
    await transaction.commit().execute();

    expectError(await request.result, 422, 'last_admin');
  });
});

describe("a user's tasks", () => {
  it.for([{ active: false }, { role: 'assessor', contractorId: null }])(
    'are unassigned after %j',
    async (patch, { admin, tradeStaff, insertFirmTask }) => {
      const task = await insertFirmTask('inProgress');

      await patchUser(admin, tradeStaff, patch);

      expect(await fetchTask(admin, task)).toMatchObject({
        status: 'inProgress',
        assigneeId: null,
      });
    },
  );

  it('get an assignment update after a change of firm', async ({
    admin,
    contractorLead,
    otherLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted');

    await patchUser(admin, tradeStaff, {
      contractorId: otherLead.user.contractorId,
    });

    const { taskUpdates } = await fetchHistory(contractorLead, task);
    expect(taskUpdates).toMatchObject([
      { kind: 'assignment', assigneeId: null, authorId: admin.user.id },
    ]);
  });

  it('keep their assignee when closed', async ({
    admin,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('verified');

    await patchUser(admin, tradeStaff, { active: false }).expect(200);

    expect(await fetchTask(admin, task)).toEqual(task);
  });

  it('keep their assignee after a promotion within the firm', async ({
    admin,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted');

    await patchUser(admin, tradeStaff, { role: 'contractorLead' }).expect(200);

    expect(await fetchTask(admin, task)).toEqual(task);
  });
});
