import { describe, expect } from 'vitest';
import {
  dropRequest,
  respondAsCaptivePortal,
  respondWithError,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import { insertAsset } from '../support/records/core-records';
import { listServerAssessments } from '../support/records/server-queries';

const ASSESSMENT_ROUTE = 'POST /assessments';
const EXPECTED_DELAYS_MS = [5_000, 30_000, 120_000, 600_000, 600_000];
const RETRYABLE_FAULTS = [
  ['a dropped request', dropRequest],
  ['200 from a captive portal', respondAsCaptivePortal(200)],
  ['403 from a captive portal', respondAsCaptivePortal(403)],
  ['408', respondWithError(408, 'request_timeout')],
  ['429', respondWithError(429, 'too_many_attempts')],
  ['500', respondWithError(500, 'internal_error')],
  ['503', respondWithError(503, 'service_unavailable')],
] as const;

describe.for([ASSESSMENT_ROUTE, 'POST /photos'])('%s', route => {
  it.for(RETRYABLE_FAULTS)(
    'is retried at 5 s, 30 s, 2 min and then every 10 min after %s',
    async ([, fault], { phone, saveAssessment, server }) => {
      server.clock.setTime(new Date());
      phone.network.injectFault(fault, { route });
      await saveAssessment({ photoCount: 1 });

      for (const [index, delayMs] of EXPECTED_DELAYS_MS.entries()) {
        server.clock.advanceTime(delayMs - 1000);
        await phone.syncFully();
        expect(phone.network.countRequests(route)).toBe(index + 1);

        server.clock.advanceTime(1000);
        await phone.syncFully();
        expect(phone.network.countRequests(route)).toBe(index + 2);
      }
      const [firstEntry] = await phone.listQueue();
      expect(firstEntry?.status).toBe('pending');
    },
  );
});

describe('an assessment that is waiting for a retry', () => {
  it.beforeEach(async ({ phone, saveAssessment, server }) => {
    server.clock.setTime(new Date());
    phone.network.injectFault(dropRequest, {
      route: ASSESSMENT_ROUTE,
      count: 1,
    });
    await saveAssessment({ photoCount: 1 });
  });

  it('blocks its photo', ({ phone }) => {
    expect(phone.network.countRequests('POST /photos')).toBe(0);
  });

  it('is sent at once on reconnection', async ({ phone }) => {
    phone.disconnect();

    await phone.reconnect();

    expect(await phone.listQueue()).toEqual([]);
  });

  it('is sent at once when a pull succeeds after an outage', async ({
    phone,
  }) => {
    phone.network.injectFault(respondAsCaptivePortal(200));
    await phone.syncFully();
    phone.network.clearFaults();

    await phone.syncFully();

    expect(await phone.listQueue()).toEqual([]);
  });

  it('is sent at once by forceSync', async ({ phone, database }) => {
    await phone.session.syncEngine.forceSync();

    expect(await listServerAssessments(database)).toHaveLength(1);
  });

  it('does not delay an assessment of another asset', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    const otherAsset = await insertAsset(database);
    await phone.syncFully();

    const { id } = await saveAssessment({ assetId: otherAsset.id });

    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
  });
});
