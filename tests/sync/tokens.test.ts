import { describe, expect } from 'vitest';
import { updateUser } from '../../src/backend/models/user.model';
import {
  loseResponse,
  respondAsCaptivePortal,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { DAY_MS, HOUR_MS } from '../support/time';

const REFRESH_ROUTE = 'POST /auth/refresh';

describe('an assessment with a photo that was queued offline', () => {
  it.beforeEach(async ({ phone, saveAssessment }) => {
    phone.disconnect();
    await saveAssessment({ photoCount: 1 });
  });

  it('is sent after one refresh of an expired access token', async ({
    phone,
    server,
    database,
  }) => {
    const refreshCount = phone.network.countRequests(REFRESH_ROUTE);
    server.clock.advanceTime(7 * DAY_MS);

    await phone.reconnect();

    expect(phone.network.countRequests(REFRESH_ROUTE)).toBe(refreshCount + 1);
    expect(await listServerPhotos(database)).toHaveLength(1);
  });

  it('is sent when only a 401 reveals that the access token expired', async ({
    phone,
    server,
    database,
  }) => {
    server.clock.advanceTime(HOUR_MS);
    phone.device.clock.offsetMs = -HOUR_MS;

    await phone.reconnect();

    expect(await listServerPhotos(database)).toHaveLength(1);
  });

  it('is sent after a lost refresh response and a restart', async ({
    phone,
    server,
    database,
  }) => {
    server.clock.advanceTime(HOUR_MS);
    phone.network.injectFault(loseResponse, { route: REFRESH_ROUTE });
    await phone.reconnect();
    expect(await listServerAssessments(database)).toEqual([]);
    phone.network.clearFaults();

    await phone.restartApp();

    expect(await listServerPhotos(database)).toHaveLength(1);
  });

  it.for([401, 403])(
    'stays pending, with its user signed in, when a captive portal answers the refresh with %i',
    async (status, { phone, server }) => {
      server.clock.advanceTime(HOUR_MS);
      phone.network.injectFault(respondAsCaptivePortal(status));

      await phone.reconnect();

      expect(phone.sessionState.status).toBe('signedIn');
      expect(await phone.listQueue()).toMatchObject([
        { status: 'pending' },
        { status: 'pending' },
      ]);
    },
  );

  it('is sent at the next sign-in after the sign-in expires', async ({
    phone,
    assessor,
    server,
    database,
  }) => {
    server.clock.advanceTime(91 * DAY_MS);
    await phone.reconnect();
    expect(phone.sessionState).toEqual({
      status: 'signedOut',
      revocation: { code: 'invalid_token', email: assessor.user.email },
    });

    await phone.signIn(assessor.user);

    expect(await listServerPhotos(database)).toHaveLength(1);
  });

  it('is sent when a disabled account is enabled again', async ({
    phone,
    assessor,
    database,
  }) => {
    await updateUser(database, assessor.user.id, { active: false });
    await phone.reconnect();
    expect(phone.sessionState).toMatchObject({
      status: 'signedOut',
      revocation: { code: 'account_disabled' },
    });
    await updateUser(database, assessor.user.id, { active: true });

    await phone.signIn(assessor.user);

    expect(await listServerPhotos(database)).toHaveLength(1);
  });
});
