import { randomUUID } from 'node:crypto';
import type { Task, TaskHistory, TaskStatus } from '@standfast/domain';
import type supertest from 'supertest';
import { postPhoto, SMALL_JPEG, type SignedInClient } from './requests';

type Fields = Record<string, unknown>;

export function createTaskWriteBody(fields: Fields): Fields {
  return { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
}

/** Sends the status and revision of `task` as those that the user saw. */
export function postTransition(
  client: SignedInClient,
  { id, status, revision }: Task,
  toStatus: TaskStatus,
  fields: Fields = {},
): supertest.Test {
  return client.post(`/tasks/${id}/transition`).send(
    createTaskWriteBody({
      fromStatus: status,
      toStatus,
      revision,
      ...fields,
    }),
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
    .send(createTaskWriteBody({ assigneeId, revision, ...fields }));
}

export function postTaskUpdate(
  client: SignedInClient,
  { id: taskId, revision }: Task,
  fields: Fields = {},
): supertest.Test {
  const comment = { taskId, revision, kind: 'comment', text: 'Gate is locked' };
  return client
    .post('/task-updates')
    .send(createTaskWriteBody({ ...comment, ...fields }));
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
