import { describe, expect } from 'vitest';
import { it } from '../support/fixtures/sync-fixtures';
import { getAsset } from '../support/records/core-records';
import { DAY_MS, MINUTE_MS } from '../support/time';

it('keeps a red made after the rating of a green draft that is saved later', async ({
  phone,
  target,
  server,
  openPhone,
  coordinator,
  database,
}) => {
  const otherPhone = await openPhone(coordinator.user);
  phone.disconnect();
  await phone.fillDraft({ ...target, rating: 'green' });
  server.clock.advanceTime(DAY_MS);
  await otherPhone.saveAssessment({ ...target, rating: 'red' });
  server.clock.advanceTime(DAY_MS);

  await (await phone.openDraft(target)).submitDraft();
  await phone.network.waitUntilIdle();
  await phone.reconnect();

  expect(await phone.listQueue()).toEqual([]);
  expect((await getAsset(database, target.assetId)).latestRating).toBe('red');
});

it('keeps a red made after a green from a clock that is 4 minutes fast', async ({
  phone,
  target,
  server,
  openPhone,
  coordinator,
  database,
}) => {
  const otherPhone = await openPhone(coordinator.user);
  phone.device.clock.offsetMs = 4 * MINUTE_MS;
  await phone.saveAssessment({ ...target, rating: 'green' });
  server.clock.advanceTime(3 * MINUTE_MS);

  await otherPhone.saveAssessment({ ...target, rating: 'red' });

  expect((await getAsset(database, target.assetId)).latestRating).toBe('red');
});

describe("a colleague's warnings", () => {
  it.beforeEach(async ({ phone, postAssessment }) => {
    phone.disconnect();
    await postAssessment({ hazards: ['liveWires'], restrictions: 'No entry' });
  });

  it('survive a later assessment whose author was not shown them', async ({
    phone,
    saveAssessment,
    asset,
    database,
  }) => {
    await saveAssessment({ hazards: ['roofDamage'] });

    await phone.reconnect();

    expect(await getAsset(database, asset.id)).toMatchObject({
      hazards: ['roofDamage', 'liveWires'],
      restrictions: 'No entry',
    });
  });

  it('are removed by an author who was shown them', async ({
    phone,
    saveAssessment,
    asset,
    database,
  }) => {
    await phone.reconnect();

    await saveAssessment({ hazards: [], restrictions: '' });

    expect(await getAsset(database, asset.id)).toMatchObject({
      hazards: [],
      restrictions: '',
    });
  });
});

it('leaves an asset unassessed after a green with an untrusted time', async ({
  postAssessment,
  asset,
  database,
}) => {
  await postAssessment({
    rating: 'green',
    capturedAt: '2020-01-01T00:00:00Z',
  }).expect(201);

  expect((await getAsset(database, asset.id)).latestRating).toBeNull();
});
