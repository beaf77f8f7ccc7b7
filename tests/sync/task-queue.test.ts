import { describe, expect } from 'vitest';
import { findTask } from '../../src/mobile/database/tasks';
import { countUnsentWork } from '../../src/mobile/services/session/local-data';
import { allocateTasks } from '../../src/mobile/services/tasks/bulk-allocation';
import { getTaskActivity } from '../../src/mobile/services/tasks/task-activity';
import { openTaskNoteEditor } from '../../src/mobile/services/tasks/task-notes';
import {
  dropRequest,
  loseResponse,
  respondWithError,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/task-sync-fixtures';
import {
  assignTask,
  fillTaskNote,
  getPhoneTask,
  performTaskAction,
  saveTaskNote,
} from '../support/phone/task-steps';
import type { TestPhone } from '../support/phone/test-phone';
import { insertUser } from '../support/records/core-records';

async function completeTaskOffline(phone: TestPhone, taskId: string) {
  phone.disconnect();
  await performTaskAction(phone, taskId, 'accept');
  await performTaskAction(phone, taskId, 'start');
  await saveTaskNote(phone, taskId, { purpose: 'complete', photoCount: 1 });
}

describe('a task accepted, started and completed offline', () => {
  it('shows as completed on the phone at once', async ({
    phones: { leadPhone, taskId },
  }) => {
    await completeTaskOffline(leadPhone, taskId);

    expect((await getPhoneTask(leadPhone, taskId)).status).toBe('completed');
  });

  it('lists each step as pending, with the photo under the completion', async ({
    phones: { leadPhone, taskId },
  }) => {
    await completeTaskOffline(leadPhone, taskId);

    const { entries } = await getTaskActivity(
      leadPhone.session,
      await getPhoneTask(leadPhone, taskId),
    );

    expect(entries).toMatchObject([
      {
        toStatus: 'completed',
        syncStatus: 'pending',
        photos: [{ revision: 1 }],
      },
      { toStatus: 'inProgress', syncStatus: 'pending', photos: [] },
      { toStatus: 'accepted', syncStatus: 'pending', photos: [] },
    ]);
  });

  it('reaches the server in order after a restart', async ({
    phones: { leadPhone, taskId },
    listServerUpdates,
  }) => {
    await completeTaskOffline(leadPhone, taskId);

    await leadPhone.restartApp();
    await leadPhone.reconnect();

    expect((await listServerUpdates()).map(update => update.toStatus)).toEqual([
      'accepted',
      'inProgress',
      'completed',
    ]);
    expect(await leadPhone.listQueue()).toEqual([]);
  });

  it('blocks the completion until its photo is uploaded', async ({
    phones: { leadPhone, taskId },
  }) => {
    await completeTaskOffline(leadPhone, taskId);
    leadPhone.network.injectFault(dropRequest, { route: 'POST /photos' });

    await leadPhone.reconnect();

    expect(await leadPhone.listQueue()).toMatchObject([
      { kind: 'photo', status: 'pending' },
      { kind: 'transition', status: 'pending', attemptCount: 0 },
    ]);
  });
});

describe('a lost response', () => {
  it('stores a transition once', async ({
    phones: { leadPhone, taskId },
    listServerUpdates,
  }) => {
    leadPhone.network.injectFault(loseResponse, {
      route: `POST /tasks/${taskId}/transition`,
      count: 1,
    });
    await performTaskAction(leadPhone, taskId, 'accept');

    await leadPhone.session.syncEngine.forceSync();

    expect(await listServerUpdates()).toMatchObject([
      { kind: 'statusChange', toStatus: 'accepted' },
    ]);
    expect(await leadPhone.listQueue()).toEqual([]);
  });

  it('does not turn a retry of a bulk allocation into a conflict', async ({
    phones: { coordinatorPhone, taskId },
    allocatedTask,
  }) => {
    await saveTaskNote(coordinatorPhone, taskId, {
      purpose: 'recall',
      text: 'Wrong firm',
    });
    const request = {
      tasks: [await getPhoneTask(coordinatorPhone, taskId)],
      contractorId: allocatedTask.contractorId,
    };
    coordinatorPhone.network.injectFault(loseResponse, {
      route: 'POST /tasks/allocations',
      count: 1,
    });
    await expect(
      allocateTasks(coordinatorPhone.session, request),
    ).rejects.toThrow('No response');

    const result = await allocateTasks(coordinatorPhone.session, request);

    expect(result).toMatchObject({
      allocatedTasks: [{ id: taskId }],
      conflictingTasks: [],
    });
  });
});

describe('an unfinished task note', () => {
  it('survives a restart with its photo', async ({
    phones: { leadPhone, taskId },
  }) => {
    const editor = await fillTaskNote(leadPhone, taskId, {
      purpose: 'comment',
      text: 'Gate is locked',
      photoCount: 1,
    });

    await leadPhone.restartApp();

    const resumed = await openTaskNoteEditor(leadPhone.session, {
      taskId,
      purpose: 'comment',
    });
    expect(resumed?.store.getState().draft).toEqual(
      editor.store.getState().draft,
    );
  });

  it('counts as unsent work', async ({ phones: { leadPhone, taskId } }) => {
    await fillTaskNote(leadPhone, taskId, {
      purpose: 'comment',
      text: 'Gate is locked',
    });

    expect(await countUnsentWork(leadPhone.session)).toBe(1);
  });
});

describe('a contractor’s replica', () => {
  it('gains a task’s asset with the task', async ({
    phones: { leadPhone },
    allocatedTask,
  }) => {
    expect(await leadPhone.findAsset(allocatedTask.assetId)).toMatchObject({
      id: allocatedTask.assetId,
    });
  });

  it('loses a declined task and its asset', async ({
    phones: { leadPhone, taskId },
    allocatedTask,
  }) => {
    await saveTaskNote(leadPhone, taskId, {
      purpose: 'decline',
      text: 'No crew available',
    });

    expect(await findTask(leadPhone.session.database, taskId)).toBeNull();
    expect(await leadPhone.findAsset(allocatedTask.assetId)).toBeNull();
  });

  it('loses a recalled task', async ({
    phones: { leadPhone, coordinatorPhone, taskId },
  }) => {
    await saveTaskNote(coordinatorPhone, taskId, {
      purpose: 'recall',
      text: 'Wrong firm',
    });

    await leadPhone.syncFully();

    expect(await findTask(leadPhone.session.database, taskId)).toBeNull();
  });

  it('loses a task that is reassigned to someone else', async ({
    phones: { leadPhone, taskId },
    database,
    lead,
    openPhone,
  }) => {
    const staff = await insertUser(database, {
      role: 'tradeStaff',
      contractorId: lead.contractorId,
    });
    await assignTask(leadPhone, taskId, staff.id);
    const staffPhone = await openPhone(staff);
    expect((await getPhoneTask(staffPhone, taskId)).assigneeId).toBe(staff.id);

    await assignTask(leadPhone, taskId, lead.id);
    await staffPhone.syncFully();

    expect(await findTask(staffPhone.session.database, taskId)).toBeNull();
  });
});

it('marks an item as blocked when its dependency is blocked', async ({
  phones: { leadPhone, taskId },
}) => {
  await performTaskAction(leadPhone, taskId, 'accept');
  await performTaskAction(leadPhone, taskId, 'start');
  leadPhone.network.injectFault(respondWithError(400, 'invalid_image'), {
    route: 'POST /photos',
  });

  await saveTaskNote(leadPhone, taskId, { purpose: 'complete', photoCount: 1 });
  await saveTaskNote(leadPhone, taskId, {
    purpose: 'comment',
    text: 'Keys returned',
  });

  expect(await leadPhone.listQueue()).toMatchObject([
    { kind: 'photo', status: 'failed' },
    { kind: 'transition', isBlocked: true },
    { kind: 'taskUpdate', isBlocked: true },
  ]);
});

it('sends a note without the characters that the server would reject', async ({
  phones: { leadPhone, taskId },
  listServerUpdates,
}) => {
  await saveTaskNote(leadPhone, taskId, {
    purpose: 'comment',
    text: 'Gate\0 locked \u{1F512}\uD83D',
  });

  expect(await listServerUpdates()).toMatchObject([
    { text: 'Gate locked \u{1F512}' },
  ]);
});
