import { describe, expect } from 'vitest';
import { listAssetAssessments } from '../../src/mobile/database/assessments';
import { listAssetPins } from '../../src/mobile/database/assets';
import { listPhotos } from '../../src/mobile/database/photos';
import { discardFailedItem } from '../../src/mobile/services/sync/queue-actions';
import {
  dropRequest,
  respondWithError,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import { MINUTE_MS } from '../support/time';

const FEED_ROUTE = 'GET /sync/changes';

describe('a pending assessment', () => {
  it.beforeEach(({ phone }) => {
    phone.network.injectFault(dropRequest, { route: 'POST /assessments' });
  });

  it('sets the rating of the asset and of its pin', async ({
    phone,
    saveAssessment,
    asset,
  }) => {
    await saveAssessment({ rating: 'yellow' });

    expect(await phone.getRating(asset.id)).toBe('yellow');
    expect(await listAssetPins(phone.session.database, {})).toMatchObject([
      { rating: 'yellow' },
    ]);
  });

  it('replaces with green the red that the assessor saw', async ({
    phone,
    saveAssessment,
    postAssessment,
    asset,
    server,
  }) => {
    await postAssessment({ rating: 'red' }).expect(201);
    await phone.syncFully();
    server.clock.advanceTime(MINUTE_MS);

    await saveAssessment({ rating: 'green' });

    expect(await phone.getRating(asset.id)).toBe('green');
  });

  it('does not hide a red that arrives after it', async ({
    phone,
    saveAssessment,
    postAssessment,
    asset,
  }) => {
    await saveAssessment({ rating: 'green' });
    await postAssessment({ rating: 'red', hazards: ['liveWires'] }).expect(201);

    await phone.syncFully();

    expect(await phone.findAsset(asset.id)).toMatchObject({
      latestRating: 'red',
      hazards: ['liveWires'],
    });
  });

  it('does not hide a second red that arrives with an uncertain time', async ({
    phone,
    saveAssessment,
    postAssessment,
    asset,
    server,
  }) => {
    await postAssessment({ rating: 'red' }).expect(201);
    await phone.syncFully();
    server.clock.advanceTime(MINUTE_MS);
    await saveAssessment({ rating: 'green' });
    server.clock.advanceTime(MINUTE_MS);
    await postAssessment({
      rating: 'red',
      hazards: ['liveWires'],
      capturedAt: '2000-01-01T00:00:00Z',
    }).expect(201);

    await phone.syncFully();

    expect(await phone.findAsset(asset.id)).toMatchObject({
      latestRating: 'red',
      hazards: ['liveWires'],
    });
  });
});

describe('a rejected assessment', () => {
  it.beforeEach(({ phone }) => {
    phone.network.injectFault(respondWithError(422, 'event_closed'), {
      route: 'POST /assessments',
    });
  });

  it('does not show its green', async ({ phone, saveAssessment, asset }) => {
    await saveAssessment({ rating: 'green' });

    expect(await phone.getRating(asset.id)).toBeNull();
  });

  it('does not lower a red to its yellow', async ({
    phone,
    saveAssessment,
    postAssessment,
    asset,
  }) => {
    await postAssessment({ rating: 'red' }).expect(201);
    await phone.syncFully();

    await saveAssessment({ rating: 'yellow' });

    expect(await phone.getRating(asset.id)).toBe('red');
  });

  it('shows its red until it is discarded', async ({
    phone,
    saveAssessment,
    asset,
  }) => {
    const { id } = await saveAssessment({ rating: 'red' });
    expect(await phone.getRating(asset.id)).toBe('red');

    await discardFailedItem(phone.session, id);

    expect(await phone.getRating(asset.id)).toBeNull();
  });
});

describe('a confirmed item', () => {
  it('stays overlaid until a complete pull', async ({
    phone,
    saveAssessment,
    asset,
  }) => {
    const { database, userId } = phone.session;
    phone.network.injectFault(dropRequest, { route: FEED_ROUTE });

    await saveAssessment({ rating: 'red' });
    expect(await phone.getRating(asset.id)).toBe('red');
    expect(
      await listAssetAssessments(database, asset.id, userId),
    ).toMatchObject([{ syncStatus: 'confirmed' }]);

    phone.network.clearFaults();
    await phone.syncFully();
    expect(
      await listAssetAssessments(database, asset.id, userId),
    ).toMatchObject([{ syncStatus: 'replicated' }]);
  });

  it('stays overlaid after a pull that started before the confirmation', async ({
    phone,
    saveAssessment,
  }) => {
    const upload = phone.network.holdNextRequest('POST /photos');
    const pull = phone.network.holdNextResponse(FEED_ROUTE);
    phone.network.injectFault(dropRequest, { route: FEED_ROUTE });
    const { id } = await saveAssessment({ photoCount: 1 });

    upload.release();
    await phone.network.waitUntilIdle();
    pull.release();
    await phone.network.waitUntilIdle();

    expect(await phone.listQueue()).toEqual([]);
    expect(await listPhotos(phone.session.database, [id])).toHaveLength(1);
  });

  it('is superseded by a later, safer rating once it is pulled', async ({
    phone,
    saveAssessment,
    postAssessment,
    asset,
    server,
  }) => {
    await saveAssessment({ rating: 'red' });
    server.clock.advanceTime(MINUTE_MS);
    await postAssessment({
      rating: 'green',
      capturedAt: server.clock.now(),
    }).expect(201);

    await phone.syncFully();

    expect(await phone.getRating(asset.id)).toBe('green');
  });
});
