import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import type { SignedInClient } from '../../../tests/support/api/requests';
import { postTransition } from '../../../tests/support/api/task-requests';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/task-fixtures';
import {
  insertContractor,
  insertTask,
} from '../../../tests/support/records/core-records';
import { updateContractor } from '../models/contractor.model';
import { lockActiveContractor } from '../services/contractor.service';

function disableContractor(client: SignedInClient, id: string | null) {
  return client.patch(`/contractors/${id}`).send({ active: false });
}

describe('POST /contractors', () => {
  const body = {
    id: randomUUID(),
    name: 'Arafura Builders',
    trades: ['Building'],
  };

  it('stores an active firm', async ({ coordinator }) => {
    const response = await coordinator.post('/contractors').send(body);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ ...body, active: true });
  });

  it('returns 200 with the stored firm for a repeat', async ({
    coordinator,
  }) => {
    const first = await coordinator.post('/contractors').send(body);

    await coordinator
      .post('/contractors')
      .send({ ...body, name: 'Renamed' })
      .expect(200, first.body);
  });
});

describe('GET /contractors', () => {
  it('lists only their own firm to a contractor user', async ({
    database,
    tradeStaff,
  }) => {
    await insertContractor(database);

    const { body } = await tradeStaff.get('/contractors');

    expect(body.items).toMatchObject([{ id: tradeStaff.user.contractorId }]);
  });
});

describe('disabling a firm', () => {
  it("rejects its users' tokens on the next request", async ({
    admin,
    tradeStaff,
  }) => {
    await disableContractor(admin, tradeStaff.user.contractorId);

    expectError(await tradeStaff.get('/tasks'), 401, 'invalid_token');
  });

  it('returns 422 with the codes of its open tasks', async ({
    admin,
    insertFirmTask,
  }) => {
    const { contractorId } = await insertFirmTask('allocated');
    await insertFirmTask('verified');
    await insertFirmTask('completed');

    const response = await disableContractor(admin, contractorId);

    expectError(response, 422, 'contractor_has_open_tasks', ['active']);
    expect(response.body.error.message).toMatch(/: T-0001, T-0003$/);
  });

  it('returns 422 when an allocation commits while it waits', async ({
    database,
    admin,
  }) => {
    const { id: contractorId } = await insertContractor(database);
    const transaction = await openTransaction(database);
    await lockActiveContractor(transaction, contractorId);
    await insertTask(transaction, { status: 'allocated', contractorId });

    const request = await runUntilBlocked(
      database,
      disableContractor(admin, contractorId),
    );
    await transaction.commit().execute();

    expectError(await request.result, 422, 'contractor_has_open_tasks', [
      'active',
    ]);
  });

  it('makes a concurrent allocation return 422', async ({
    database,
    admin,
    draft,
  }) => {
    const { id: contractorId } = await insertContractor(database);
    const transaction = await openTransaction(database);
    await updateContractor(transaction, contractorId, { active: false });

    const request = await runUntilBlocked(
      database,
      postTransition(admin, draft, 'allocated', { contractorId }),
    );
    await transaction.commit().execute();

    expectError(await request.result, 422, 'contractor_disabled', [
      'contractorId',
    ]);
  });
});
