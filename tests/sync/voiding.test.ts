import assert from 'node:assert/strict';
import { describe, expect } from 'vitest';
import { countAssessments } from '../../src/mobile/database/assessments';
import {
  previewVoid,
  voidAssessment,
} from '../../src/mobile/services/assessments/void-assessment';
import { dropRequest, loseResponse } from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { TEST_TERRITORY } from '../support/phone/replica-records';
import { getDarwinTime, MINUTE_MS } from '../support/time';

const it = syncIt
  /** Each call posts an assessment one minute after the last, and returns its id. */
  .extend('rateAsset', ({ postAssessment, server }) => {
    return async (rating: string, fields = {}): Promise<string> => {
      server.clock.advanceTime(MINUTE_MS);
      const response = await postAssessment({
        rating,
        capturedAt: server.clock.now(),
        ...fields,
      }).expect(201);
      return response.body.id;
    };
  })
  .extend('getPreview', ({ openPhone, coordinator, target }) => {
    return async (assessmentId: string) => {
      const phone = await openPhone(coordinator.user);
      const asset = await phone.findAsset(target.assetId);
      assert(asset, `The replica lacks asset ${target.assetId}`);
      return previewVoid(phone.session, asset, assessmentId);
    };
  });

describe('previewVoid', () => {
  it.for([
    ['red', 'green', true],
    ['red', 'yellow', true],
    ['red', 'red', false],
    ['green', 'red', false],
  ] as const)(
    'for a %s after a %s, restores the earlier rating with isSafer %s',
    async ([rating, earlierRating, isSafer], { rateAsset, getPreview }) => {
      await rateAsset(earlierRating);

      const preview = await getPreview(await rateAsset(rating));

      expect(preview).toMatchObject({
        nextAsset: { latestRating: earlierRating },
        isSafer,
      });
    },
  );

  it.for([
    ['yellow', true],
    ['green', false],
  ] as const)(
    'for a sole %s, leaves no rating with isSafer %s',
    async ([rating, isSafer], { rateAsset, getPreview }) => {
      const preview = await getPreview(await rateAsset(rating));

      expect(preview).toMatchObject({
        nextAsset: { latestRating: null },
        isSafer,
      });
    },
  );

  it('ignores an assessment that is already voided', async ({
    rateAsset,
    getPreview,
    postVoid,
  }) => {
    await rateAsset('green');
    await postVoid(await rateAsset('red')).expect(200);

    const preview = await getPreview(await rateAsset('yellow'));

    expect(preview.nextAsset.latestRating).toBe('green');
  });

  it('lists the hazards that the asset would lose', async ({
    rateAsset,
    getPreview,
  }) => {
    await rateAsset('red', { hazards: ['collapse'] });

    const preview = await getPreview(
      await rateAsset('red', { hazards: ['collapse', 'liveWires'] }),
    );

    expect(preview.removedHazards).toEqual(['liveWires']);
  });
});

describe('a voided green', () => {
  it("stops showing on the coordinator's phone without a pull", async ({
    rateAsset,
    openPhone,
    coordinator,
    asset,
  }) => {
    await rateAsset('red');
    const greenId = await rateAsset('green');
    const phone = await openPhone(coordinator.user);
    phone.network.injectFault(dropRequest, { route: 'GET /sync/changes' });

    await voidAssessment(phone.session, greenId, { reason: 'Wrong building' });

    expect(await phone.getRating(asset.id)).toBe('red');
  });

  it("stops showing on the assessor's phone while it is still queued there", async ({
    phone,
    saveAssessment,
    postVoid,
    asset,
  }) => {
    phone.network.injectFault(loseResponse, { route: 'POST /assessments' });
    const { id } = await saveAssessment({ rating: 'green' });
    await postVoid(id).expect(200);

    await phone.syncFully();

    expect(await phone.listQueue()).toHaveLength(1);
    expect(await phone.getRating(asset.id)).toBeNull();
  });
});

it("a date's count is the same in the list and in the analysis", async ({
  rateAsset,
  postVoid,
  phone,
  coordinator,
  event,
  server,
}) => {
  const { utcOffsetMinutes } = TEST_TERRITORY;
  const date = '2025-03-02';
  server.clock.setTime(getDarwinTime(date, '09:00'));
  await rateAsset('green');
  await postVoid(await rateAsset('red')).expect(200);
  await phone.syncFully();

  const { database, userId } = phone.session;
  const filter = { eventId: event.id, date };
  const counts = await countAssessments(database, {
    filter,
    userId,
    utcOffsetMinutes,
  });
  const { body } = await coordinator.get(`/events/${event.id}/analysis`);

  expect(counts).toEqual({ assessmentCount: 1, voidedCount: 0 });
  expect(body.assessmentsPerDay).toContainEqual({ date, count: 1 });
});
