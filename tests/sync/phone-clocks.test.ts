import { describe, expect } from 'vitest';
import { dropRequest } from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import {
  getServerRating,
  listServerAssessments,
} from '../support/records/server-queries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/time';

const it = syncIt.extend('getRatings', ({ phone, asset, database }) => {
  return async () => ({
    server: await getServerRating(database, asset.id),
    phone: await phone.getRating(asset.id),
  });
});

describe('a clock with a constant error', () => {
  it('does not let an earlier green from a fast clock replace a later red', async ({
    phone,
    saveAssessment,
    postAssessment,
    server,
    getRatings,
  }) => {
    phone.device.clock.offsetMs = DAY_MS;
    phone.disconnect();
    await saveAssessment({ rating: 'green' });
    server.clock.advanceTime(MINUTE_MS);
    await postAssessment({
      rating: 'red',
      capturedAt: server.clock.now(),
    }).expect(201);

    await phone.reconnect();

    expect(await getRatings()).toEqual({ server: 'red', phone: 'red' });
  });

  it.for(['red', 'green'] as const)(
    'lets a later %s from a slow clock replace an earlier yellow',
    async (
      rating,
      { phone, saveAssessment, postAssessment, server, getRatings },
    ) => {
      phone.device.clock.offsetMs = -3650 * DAY_MS;
      phone.disconnect();
      await postAssessment({ rating: 'yellow' }).expect(201);
      server.clock.advanceTime(MINUTE_MS);
      await saveAssessment({ rating });

      await phone.reconnect();

      expect(await getRatings()).toEqual({ server: rating, phone: rating });
    },
  );
});

describe('a clock that is corrected between capture and sending', () => {
  it('does not let a green with a future capturedAt replace a red', async ({
    phone,
    saveAssessment,
    postAssessment,
    database,
    getRatings,
  }) => {
    phone.device.clock.offsetMs = DAY_MS;
    phone.disconnect();
    await saveAssessment({ rating: 'green' });
    await postAssessment({ rating: 'red' }).expect(201);
    phone.device.clock.offsetMs = 0;

    await phone.reconnect();

    expect(await listServerAssessments(database)).toMatchObject([
      { rating: 'red' },
      { rating: 'green', isTimeUncertain: true },
    ]);
    expect(await getRatings()).toEqual({ server: 'red', phone: 'red' });
  });

  it('lets a red replace the green that the phone showed at capture', async ({
    phone,
    saveAssessment,
    postAssessment,
    getRatings,
  }) => {
    await postAssessment({ rating: 'green' }).expect(201);
    await phone.syncFully();
    phone.device.clock.offsetMs = -DAY_MS;
    phone.disconnect();
    await saveAssessment({ rating: 'red' });
    phone.device.clock.offsetMs = 0;

    await phone.reconnect();

    expect(await getRatings()).toEqual({ server: 'red', phone: 'red' });
  });
});

describe('a green and then a red from one phone leave the asset red', () => {
  it('when the clock is set back between the captures', async ({
    phone,
    saveAssessment,
    server,
    getRatings,
  }) => {
    phone.device.clock.offsetMs = HOUR_MS;
    phone.disconnect();
    await saveAssessment({ rating: 'green' });
    phone.device.clock.offsetMs = 0;
    await saveAssessment({ rating: 'red' });
    server.clock.advanceTime(2 * HOUR_MS);

    await phone.reconnect();

    expect(await getRatings()).toEqual({ server: 'red', phone: 'red' });
  });

  it('when the clock is set back after the green is confirmed but not pulled', async ({
    phone,
    saveAssessment,
    server,
    getRatings,
  }) => {
    phone.device.clock.offsetMs = 4 * MINUTE_MS;
    phone.network.injectFault(dropRequest, { route: 'GET /sync/changes' });
    await saveAssessment({ rating: 'green' });
    phone.device.clock.offsetMs = 0;
    server.clock.advanceTime(MINUTE_MS);
    phone.network.clearFaults();

    await saveAssessment({ rating: 'red' });

    expect(await getRatings()).toEqual({ server: 'red', phone: 'red' });
  });

  it.for([
    ['slow', 'red', { offsetMs: -HOUR_MS, skipCount: 1 }],
    ['fast', 'green', { offsetMs: HOUR_MS, skipCount: 0 }],
  ] as const)(
    'when a %s clock is corrected before the %s is retried',
    async (
      [, , { offsetMs, skipCount }],
      { phone, saveAssessment, server, getRatings },
    ) => {
      phone.device.clock.offsetMs = offsetMs;
      phone.disconnect();
      await saveAssessment({ rating: 'green' });
      server.clock.advanceTime(10 * MINUTE_MS);
      await saveAssessment({ rating: 'red' });
      server.clock.advanceTime(2 * HOUR_MS);
      phone.network.injectFault(dropRequest, {
        route: 'POST /assessments',
        skipCount,
        count: 1,
      });
      await phone.reconnect();

      phone.device.clock.offsetMs = 0;
      await phone.session.syncEngine.forceSync();

      expect(await phone.listQueue()).toEqual([]);
      expect(await getRatings()).toEqual({ server: 'red', phone: 'red' });
    },
  );
});
