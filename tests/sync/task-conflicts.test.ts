import { describe, expect } from 'vitest';
import { listTaskConflicts } from '../../src/mobile/database/task-conflicts';
import { respondWithError } from '../support/device/network-faults';
import { it } from '../support/fixtures/task-sync-fixtures';
import {
  assignTask,
  fillTaskNote,
  getPhoneTask,
  performTaskAction,
  saveTaskNote,
} from '../support/phone/task-steps';
import { listServerPhotos } from '../support/records/server-queries';

describe('a completion queued for a task that was cancelled meanwhile', () => {
  it.beforeEach(async ({ phones: { leadPhone, coordinatorPhone, taskId } }) => {
    await performTaskAction(leadPhone, taskId, 'accept');
    await performTaskAction(leadPhone, taskId, 'start');
    await coordinatorPhone.syncFully();
    leadPhone.disconnect();
    await saveTaskNote(leadPhone, taskId, {
      purpose: 'complete',
      text: 'All sheets replaced',
      photoCount: 2,
    });
    await saveTaskNote(coordinatorPhone, taskId, { purpose: 'cancel' });
    await leadPhone.reconnect();
  });

  it('is superseded by the server’s status', async ({
    phones: { leadPhone, taskId },
  }) => {
    expect((await getPhoneTask(leadPhone, taskId)).status).toBe('cancelled');
    expect(await leadPhone.listQueue()).toEqual([]);
  });

  it('is kept as a comment by its author', async ({
    listServerUpdates,
    lead,
  }) => {
    expect((await listServerUpdates()).at(-1)).toMatchObject({
      kind: 'comment',
      toStatus: 'completed',
      text: 'All sheets replaced',
      authorId: lead.id,
    });
  });

  it('keeps its photos', async ({ database, allocatedTask }) => {
    expect(await listServerPhotos(database)).toMatchObject([
      { ownerId: allocatedTask.id },
      { ownerId: allocatedTask.id },
    ]);
  });

  it('leaves a notice that survives a restart', async ({
    phones: { leadPhone },
    allocatedTask,
  }) => {
    await leadPhone.restartApp();

    expect(await listTaskConflicts(leadPhone.session.database)).toMatchObject([
      { code: allocatedTask.code },
    ]);
  });
});

describe('after a recall', () => {
  it('the former firm’s queued work reaches the coordinator as comments', async ({
    phones: { leadPhone, coordinatorPhone, taskId },
    listServerUpdates,
  }) => {
    leadPhone.disconnect();
    await performTaskAction(leadPhone, taskId, 'accept');
    await saveTaskNote(leadPhone, taskId, {
      purpose: 'comment',
      text: 'Ordered the sheets',
    });
    await saveTaskNote(coordinatorPhone, taskId, {
      purpose: 'recall',
      text: 'No response',
    });

    await leadPhone.reconnect();

    expect(await listServerUpdates()).toMatchObject([
      { kind: 'statusChange', toStatus: 'draft' },
      { kind: 'comment', toStatus: 'accepted' },
      { kind: 'comment', text: 'Ordered the sheets' },
    ]);
  });

  it('a queued staff assignment is dropped with a notice', async ({
    phones: { leadPhone, coordinatorPhone, taskId },
    lead,
  }) => {
    leadPhone.disconnect();
    await assignTask(leadPhone, taskId, lead.id);
    await saveTaskNote(coordinatorPhone, taskId, {
      purpose: 'recall',
      text: 'No response',
    });

    await leadPhone.reconnect();

    expect(await leadPhone.listQueue()).toEqual([]);
    expect(await listTaskConflicts(leadPhone.session.database)).toHaveLength(1);
  });

  it('a form that was already open is sent as a comment', async ({
    phones: { leadPhone, coordinatorPhone, taskId },
    listServerUpdates,
  }) => {
    const editor = await fillTaskNote(leadPhone, taskId, {
      purpose: 'progress',
      text: 'Tarp is on',
    });
    await saveTaskNote(coordinatorPhone, taskId, {
      purpose: 'recall',
      text: 'No response',
    });
    await leadPhone.syncFully();

    await editor.submitDraft();
    await leadPhone.syncFully();

    expect((await listServerUpdates()).at(-1)).toMatchObject({
      kind: 'comment',
      text: 'Tarp is on',
    });
  });
});

it.for([
  ['POST /task-updates', { text: 'Gate is locked' }],
  ['POST /photos', { photoCount: 1 }],
] as const)(
  'keeps the item as failed when %s returns task_conflict',
  async ([route, content], { phones: { leadPhone, taskId } }) => {
    leadPhone.network.injectFault(respondWithError(409, 'task_conflict'), {
      route,
    });

    await saveTaskNote(leadPhone, taskId, { purpose: 'comment', ...content });

    expect(await leadPhone.listQueue()).toMatchObject([
      { status: 'failed', errorCode: 'task_conflict' },
    ]);
  },
);
