import { expect } from 'vitest';
import {
  discardFailedItem,
  retryFailedItem,
} from '../../src/mobile/services/sync/queue-actions';
import { createSignedInClient } from '../support/api/requests';
import { changeStatus, postTaskPhoto } from '../support/api/task-requests';
import { respondWithError } from '../support/device/network-faults';
import { it as taskIt } from '../support/fixtures/task-sync-fixtures';
import {
  fillTaskNote,
  getPhoneTask,
  performTaskAction,
  saveTaskNote,
} from '../support/phone/task-steps';
import { listServerPhotos } from '../support/records/server-queries';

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
