import { randomUUID } from 'node:crypto';
import type {
  Task,
  TaskHistory,
  TaskStatus,
  UserNotification,
} from '@standfast/domain';
import type supertest from 'supertest';
import type { NewTask } from '../../src/backend/models/task.model';
import { it as baseIt } from './api-fixtures';
import {
  createSignedInClient,
  postPhoto,
  pullChangePage,
  type SignedInClient,
} from './api-requests';
import { createJpeg } from './images';
import { insertTask } from './records';

type Fields = Record<string, unknown>;

export const SMALL_JPEG = await createJpeg({ width: 16, height: 12 });

/** Adds the staff and tasks of `contractorLead`'s firm, and the lead of another firm. */
export const it = baseIt
  .extend('tradeStaff', ({ server, contractorLead }) =>
    createSignedInClient(server, {
      role: 'tradeStaff',
      contractorId: contractorLead.user.contractorId,
    }),
  )
  .extend('otherLead', ({ server }) =>
    createSignedInClient(server, { role: 'contractorLead' }),
  )
  .extend('draft', ({ database, asset }): Promise<Task> =>
    insertTask(database, { assetId: asset.id }),
  )
  /** Inserts a task on `asset`. Where the status allows a firm, `tradeStaff` is its assignee. */
  .extend('insertFirmTask', ({ database, asset, tradeStaff }) => {
    const { id: assigneeId, contractorId } = tradeStaff.user;
    return (status: TaskStatus, overrides: Partial<NewTask> = {}) =>
      insertTask(database, {
        assetId: asset.id,
        status,
        ...(status !== 'draft' &&
          status !== 'declined' && { contractorId, assigneeId }),
        ...overrides,
      });
  });

function createWriteBody(fields: Fields): Fields {
  return { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
}

/** Sends the status and revision of `task` as those that the user saw. */
export function postTransition(
  client: SignedInClient,
  { id, status, revision }: Task,
  toStatus: TaskStatus,
  fields: Fields = {},
): supertest.Test {
  return client
    .post(`/tasks/${id}/transition`)
    .send(
      createWriteBody({ fromStatus: status, toStatus, revision, ...fields }),
    );
}

/** Expects the transition to succeed, and returns the task. */
export async function changeStatus(
  ...parameters: Parameters<typeof postTransition>
): Promise<Task> {
  const response = await postTransition(...parameters).expect(200);
  return response.body;
}

export function postAssignee(
  client: SignedInClient,
  { id, revision }: Task,
  assigneeId: string | null,
  fields: Fields = {},
): supertest.Test {
  return client
    .post(`/tasks/${id}/assignee`)
    .send(createWriteBody({ assigneeId, revision, ...fields }));
}

export function postTaskUpdate(
  client: SignedInClient,
  { id: taskId, revision }: Task,
  fields: Fields = {},
): supertest.Test {
  const comment = { taskId, revision, kind: 'comment', text: 'Gate is locked' };
  return client
    .post('/task-updates')
    .send(createWriteBody({ ...comment, ...fields }));
}

export function postTaskPhoto(
  client: SignedInClient,
  { id: ownerId, revision }: Task,
  fields: Record<string, string | number> = {},
): supertest.Test {
  return postPhoto(client, SMALL_JPEG, {
    ownerType: 'task',
    ownerId,
    revision,
    ...fields,
  });
}

export async function fetchTask(
  client: SignedInClient,
  { id }: Task,
): Promise<Task> {
  const response = await client.get(`/tasks/${id}`).expect(200);
  return response.body;
}

export async function fetchTasks(client: SignedInClient): Promise<Task[]> {
  const response = await client.get('/tasks').expect(200);
  return response.body.items;
}

export async function fetchHistory(
  client: SignedInClient,
  { id }: Task,
): Promise<TaskHistory> {
  const response = await client.get(`/tasks/${id}/history`).expect(200);
  return response.body;
}

export async function pullNotifications(
  client: SignedInClient,
): Promise<UserNotification[]> {
  const { changes } = await pullChangePage(client);
  return changes.notifications;
}
