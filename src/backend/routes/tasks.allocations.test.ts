import { randomUUID } from 'node:crypto';
import type { Task } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  pullNotifications,
  type SignedInClient,
} from '../../../tests/support/api/requests';
import {
  changeStatus,
  fetchTasks,
} from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import { insertTask } from '../../../tests/support/records/core-records';

function createAllocationBody({ user }: SignedInClient, tasks: Task[]) {
  return {
    contractorId: user.contractorId,
    createdAt: new Date().toISOString(),
    transitions: tasks.map(task => ({
      id: randomUUID(),
      taskId: task.id,
      fromStatus: task.status,
      revision: task.revision,
    })),
  };
}

const it = baseIt
  .extend('drafts', ({ database }) =>
    Promise.all([
      insertTask(database),
      insertTask(database),
      insertTask(database),
    ]),
  )
  .extend(
    'postAllocations',
    ({ coordinator }) =>
      (body: object) =>
        coordinator.post('/tasks/allocations').send(body),
  );

describe('POST /tasks/allocations', () => {
  it('allocates every task', async ({
    postAllocations,
    contractorLead,
    drafts,
  }) => {
    const { body } = await postAllocations(
      createAllocationBody(contractorLead, drafts),
    );

    expect(body.allocatedTasks).toHaveLength(3);
    expect(await fetchTasks(contractorLead)).toEqual(body.allocatedTasks);
  });

  it('sends the lead one notification', async ({
    postAllocations,
    contractorLead,
    drafts,
  }) => {
    await postAllocations(createAllocationBody(contractorLead, drafts));

    expect(await pullNotifications(contractorLead)).toMatchObject([
      { title: '3 new jobs', taskId: null },
    ]);
  });

  it('returns the same result and sends nothing for a repeat', async ({
    server,
    postAllocations,
    contractorLead,
    drafts,
  }) => {
    const body = createAllocationBody(contractorLead, drafts);
    const first = await postAllocations(body);

    await postAllocations(body).expect(200, first.body);

    expect(server.pushGateway.sends).toHaveLength(1);
  });

  it('reports a changed task and allocates the others', async ({
    admin,
    postAllocations,
    contractorLead,
    drafts,
  }) => {
    const cancelledTask = await changeStatus(admin, drafts[0], 'cancelled');

    const { body } = await postAllocations(
      createAllocationBody(contractorLead, drafts),
    );

    expect(body.conflictingTasks).toEqual([cancelledTask]);
    expect(body.allocatedTasks).toHaveLength(2);
  });

  it('does not deadlock with a request in the opposite order', async ({
    postAllocations,
    contractorLead,
    otherLead,
    drafts,
  }) => {
    const responses = await Promise.all([
      postAllocations(createAllocationBody(contractorLead, drafts)),
      postAllocations(createAllocationBody(otherLead, drafts.toReversed())),
    ]);

    expect(
      responses.map(({ body }) => body.allocatedTasks.length).sort(),
    ).toEqual([0, 3]);
  });

  it('allocates nothing when a task is unknown', async ({
    postAllocations,
    contractorLead,
    draft,
  }) => {
    const unknownTask = {
      ...draft,
      id: 'ffffffff-ffff-4fff-8fff-ffffffffffff',
    };

    const response = await postAllocations(
      createAllocationBody(contractorLead, [draft, unknownTask]),
    );

    expectError(response, 404, 'not_found', ['transitions']);
    expect(await fetchTasks(contractorLead)).toEqual([]);
  });
});
