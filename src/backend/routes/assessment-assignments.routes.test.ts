import { randomUUID } from 'node:crypto';
import { MAX_ASSIGNED_ASSET_COUNT } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { pullChangePage } from '../../../tests/support/api/requests';
import { it as apiIt } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertAsset,
  insertAssets,
  insertTask,
  insertUser,
} from '../../../tests/support/records/core-records';

const it = apiIt.extend(
  'postAssignment',
  ({ coordinator, assessor, event, asset }) => {
    return (fields: Record<string, unknown> = {}, client = coordinator) =>
      client.post('/assessment-assignments').send({
        id: randomUUID(),
        eventId: event.id,
        assessorId: assessor.user.id,
        assetIds: [asset.id],
        ...fields,
      });
  },
);

describe('POST /assessment-assignments', () => {
  it("delivers the assignment through the assessor's feed", async ({
    postAssignment,
    assessor,
    coordinator,
    asset,
  }) => {
    await postAssignment().expect(201);

    const { changes } = await pullChangePage(assessor);
    expect(changes.assessmentAssignments).toMatchObject([
      {
        assetId: asset.id,
        assessorId: assessor.user.id,
        assignedBy: coordinator.user.id,
      },
    ]);
  });

  it('sends one notification for the maximum number of assets', async ({
    postAssignment,
    assessor,
    database,
    server,
  }) => {
    const assetIds = await insertAssets(database, MAX_ASSIGNED_ASSET_COUNT);

    await postAssignment({ assetIds }).expect(201);

    expect(server.pushGateway.sends).toMatchObject([
      { userIds: [assessor.user.id], title: '2000 assets to assess' },
    ]);
  });

  it('does not notify coordinators who assign themselves', async ({
    postAssignment,
    coordinator,
    server,
  }) => {
    await postAssignment({ assessorId: coordinator.user.id }).expect(201);

    expect(server.pushGateway.sends).toEqual([]);
  });

  it('keeps one assignment when an asset is reassigned', async ({
    postAssignment,
    coordinator,
  }) => {
    await postAssignment();

    await postAssignment({ assessorId: coordinator.user.id });

    const { changes } = await pullChangePage(coordinator);
    expect(changes.assessmentAssignments).toMatchObject([
      { assessorId: coordinator.user.id },
    ]);
  });

  it('withdraws the assignment when assessorId is null', async ({
    postAssignment,
  }) => {
    await postAssignment();

    const { body } = await postAssignment({ assessorId: null });

    expect(body.assessmentAssignments).toMatchObject([{ assessorId: null }]);
  });

  it('assigns a repeated asset id once', async ({ postAssignment, asset }) => {
    const { body } = await postAssignment({ assetIds: [asset.id, asset.id] });

    expect(body.assessmentAssignments).toHaveLength(1);
  });

  it('notifies once for five parallel repeats', async ({
    postAssignment,
    server,
  }) => {
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postAssignment({ id })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 200, 201,
    ]);
    expect(server.pushGateway.sends).toHaveLength(1);
  });

  it('does not undo a reassignment when an earlier request is repeated', async ({
    postAssignment,
    coordinator,
  }) => {
    const id = randomUUID();
    await postAssignment({ id });
    await postAssignment({ assessorId: coordinator.user.id });

    const { body } = await postAssignment({ id }).expect(200);

    expect(body.assessmentAssignments).toMatchObject([
      { assessorId: coordinator.user.id },
    ]);
  });

  it("returns 422 for another user's request id", async ({
    postAssignment,
    admin,
  }) => {
    const id = randomUUID();
    await postAssignment({ id });

    expectError(await postAssignment({ id }, admin), 422, 'id_in_use', ['id']);
  });

  it.for([
    { role: 'admin' },
    { role: 'tradeStaff' },
    { role: 'assessor', active: false },
  ] as const)(
    'returns 422 for the assessor %j',
    async (userFields, { postAssignment, database }) => {
      const user = await insertUser(database, userFields);

      const response = await postAssignment({ assessorId: user.id });

      expectError(response, 422, 'invalid_assessor', ['assessorId']);
    },
  );

  it('returns 422 for a closed event', async ({
    postAssignment,
    coordinator,
    event,
  }) => {
    await coordinator.post(`/events/${event.id}/close`);

    expectError(await postAssignment(), 422, 'event_not_active', ['eventId']);
  });

  it('returns 422 for an archived asset', async ({
    postAssignment,
    database,
  }) => {
    const { id } = await insertAsset(database, { archived: true });

    const response = await postAssignment({ assetIds: [id] });

    expectError(response, 422, 'asset_archived', ['assetIds']);
  });

  it('returns 404 when one of the assets is unknown', async ({
    postAssignment,
    asset,
  }) => {
    const response = await postAssignment({
      assetIds: [asset.id, randomUUID()],
    });

    expectError(response, 404, 'not_found', ['assetIds']);
  });

  it("is absent from the feed of the asset's firm", async ({
    postAssignment,
    contractorLead,
    asset,
    database,
  }) => {
    const { contractorId } = contractorLead.user;
    await insertTask(database, {
      status: 'allocated',
      assetId: asset.id,
      contractorId,
    });
    await postAssignment().expect(201);

    const { changes } = await pullChangePage(contractorLead);

    expect(changes.assessmentAssignments).toEqual([]);
  });
});
