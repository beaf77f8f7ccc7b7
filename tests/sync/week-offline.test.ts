import { expect } from 'vitest';
import { it } from '../support/fixtures/task-sync-fixtures';
import { performTaskAction, saveTaskNote } from '../support/phone/task-steps';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { DAY_MS } from '../support/time';

it('sends 7 days of assessments and photos, each with its time of capture', async ({
  phone,
  saveAssessment,
  server,
  database,
}) => {
  server.clock.setTime(new Date());
  phone.disconnect();
  const expectedAssessments = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    const { id } = await saveAssessment({ photoCount: 2 });
    const capturedAt = server.clock.now().toISOString();
    expectedAssessments.push({ id, capturedAt, isTimeUncertain: false });
    server.clock.advanceTime(DAY_MS);
    await phone.restartApp();
  }

  await phone.reconnect();

  expect(await listServerAssessments(database)).toMatchObject(
    expectedAssessments,
  );
  expect(await listServerPhotos(database)).toHaveLength(14);
  expect(await phone.listQueue()).toEqual([]);
});

it('does not let a green that is 7 days old replace a newer red', async ({
  phone,
  saveAssessment,
  openPhone,
  coordinator,
  target,
  server,
}) => {
  phone.disconnect();
  await saveAssessment({ rating: 'green' });
  server.clock.advanceTime(3 * DAY_MS);
  const otherPhone = await openPhone(coordinator.user);
  await otherPhone.saveAssessment({ ...target, rating: 'red' });
  server.clock.advanceTime(4 * DAY_MS);

  await phone.reconnect();

  expect(await phone.listQueue()).toEqual([]);
  expect(await phone.getRating(target.assetId)).toBe('red');
});

it('completes a task at the time of the work, 7 days before it is sent', async ({
  phones: { leadPhone, taskId },
  server,
  listServerUpdates,
}) => {
  const createdAt = new Date().toISOString();
  server.clock.setTime(createdAt);
  leadPhone.disconnect();
  await performTaskAction(leadPhone, taskId, 'accept');
  await performTaskAction(leadPhone, taskId, 'start');
  await saveTaskNote(leadPhone, taskId, { purpose: 'complete', photoCount: 1 });
  server.clock.advanceTime(7 * DAY_MS);

  await leadPhone.reconnect();

  expect((await listServerUpdates()).at(-1)).toMatchObject({
    kind: 'statusChange',
    toStatus: 'completed',
    createdAt,
  });
});
