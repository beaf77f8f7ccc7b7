import { expect } from 'vitest';
import {
  discardFailedItem,
  retryFailedItem,
} from '../../src/mobile/services/sync/queue-actions';
import { allocateTasks } from '../../src/mobile/services/tasks/bulk-allocation';
import { createSignedInClient } from '../support/api/requests';
import { changeStatus, postTaskPhoto } from '../support/api/task-requests';
import { backUpDatabase } from '../support/database-backup';
import { respondWithError } from '../support/device/network-faults';
import { it as taskIt } from '../support/fixtures/task-sync-fixtures';
import { listServerPhotos } from '../support/phone/server-records';
import {
  fillTaskNote,
  getPhoneTask,
  performTaskAction,
  saveTaskNote,
} from '../support/phone/task-steps';
import { insertTask } from '../support/records';

const it = taskIt.extend(
  'startedTask',
  async ({ phones: { leadPhone, taskId } }) => {
    await performTaskAction(leadPhone, taskId, 'accept');
    await performTaskAction(leadPhone, taskId, 'start');
    return { phone: leadPhone, taskId };
  },
);

it('does not complete a reopened task with a draft from before the reopening', async ({
  startedTask: { phone, taskId },
  lead,
  coordinator,
  server,
}) => {
  const editor = await fillTaskNote(phone, taskId, {
    purpose: 'complete',
    photoCount: 1,
  });
  const colleague = await createSignedInClient(server, {
    role: 'contractorLead',
    contractorId: lead.contractorId,
  });
  const task = await getPhoneTask(phone, taskId);
  await postTaskPhoto(colleague, task).expect(201);
  const completedTask = await changeStatus(colleague, task, 'completed');
  await changeStatus(coordinator, completedTask, 'inProgress', {
    text: 'Still leaks',
  });
  await phone.syncFully();

  await editor.submitDraft();
  await phone.syncFully();

  expect((await getPhoneTask(phone, taskId)).status).toBe('inProgress');
});

it('stores the queued photo of a lead who has since become trade staff', async ({
  startedTask: { phone, taskId },
  lead,
  admin,
  database,
}) => {
  phone.disconnect();
  await saveTaskNote(phone, taskId, { purpose: 'progress', photoCount: 1 });
  await admin
    .patch(`/users/${lead.id}`)
    .send({ role: 'tradeStaff' })
    .expect(200);

  await phone.reconnect();

  expect(await listServerPhotos(database)).toMatchObject([
    { authorId: lead.id },
  ]);
});

it('accepts a rejected completion once a new photo is added', async ({
  startedTask: { phone, taskId },
}) => {
  phone.network.injectFault(respondWithError(400, 'invalid_image'), {
    route: 'POST /photos',
    count: 1,
  });
  await saveTaskNote(phone, taskId, { purpose: 'complete', photoCount: 1 });
  const [photoEntry, completionEntry] = await phone.listQueue();
  await discardFailedItem(phone.session, photoEntry.id);
  await phone.syncFully();

  await saveTaskNote(phone, taskId, { purpose: 'progress', photoCount: 1 });
  await retryFailedItem(phone.session, completionEntry);
  await phone.syncFully();

  expect(await phone.listQueue()).toEqual([]);
  expect((await getPhoneTask(phone, taskId)).status).toBe('completed');
});

it('repeats a bulk allocation after a restore', async ({
  openPhone,
  coordinator,
  lead,
  database,
}) => {
  const task = await insertTask(database);
  const phone = await openPhone(coordinator.user);
  const restoreDatabase = await backUpDatabase(database);
  await allocateTasks(phone.session, {
    tasks: [task],
    contractorId: lead.contractorId,
  });
  await phone.syncFully();

  await restoreDatabase();
  await phone.syncFully();

  const { body } = await coordinator.get(`/tasks/${task.id}`);
  expect(body.status).toBe('allocated');
});
