import { expect, vi } from 'vitest';
import { it } from '../support/fixtures/sync-fixtures';
import { listServerAssessments } from '../support/records/server-queries';

const FAULT = new Error('injected fault');

it('keeps syncing when the stored sign-in cannot be deleted', async ({
  phone,
  saveAssessment,
  database,
}) => {
  vi.spyOn(phone.device.secureStorage, 'removeItem').mockRejectedValue(FAULT);
  await expect(phone.signOut()).rejects.toBe(FAULT);

  const { id } = await saveAssessment();

  expect(await listServerAssessments(database)).toMatchObject([{ id }]);
});

it('signs out when the local data cannot be deleted', async ({ phone }) => {
  vi.spyOn(phone.device.sqlDriver, 'deleteDatabase').mockRejectedValue(FAULT);

  await expect(phone.signOut()).rejects.toBe(FAULT);

  expect(phone.sessionState.status).toBe('signedOut');
});

it('signs out when the notifications cannot be cancelled', async ({
  phone,
}) => {
  vi.spyOn(
    phone.device.systemNotifications,
    'cancelNotifications',
  ).mockRejectedValue(FAULT);

  await phone.signOut();

  expect(phone.sessionState.status).toBe('signedOut');
});
