import { expect } from 'vitest';
import { respondWithError } from '../support/phone/network-faults';
import { performTaskAction, saveTaskNote } from '../support/phone/task-steps';
import { it } from '../support/phone/task-sync-fixtures';

it('shows an item as on hold when it waits for another that is on hold', async ({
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
