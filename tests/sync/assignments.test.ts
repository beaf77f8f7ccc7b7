import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { updateUser } from '../../src/backend/models/user.model';
import { listAssessorProgress } from '../../src/mobile/database/assessment-assignments';
import type { AssetFilter } from '../../src/mobile/database/asset-filter';
import { listAssets } from '../../src/mobile/database/assets';
import { TEST_GPS_FIX } from '../support/device/fake-geolocation';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import {
  insertAsset,
  insertEvent,
  insertUser,
} from '../support/records/core-records';

const it = syncIt
  .extend('assignAssets', ({ coordinator, assessor, event, phone }) => {
    return async (assetIds: string[], assessorId = assessor.user.id) => {
      await coordinator
        .post('/assessment-assignments')
        .send({ id: randomUUID(), eventId: event.id, assessorId, assetIds })
        .expect(201);
      await phone.syncFully();
    };
  })
  .extend('listNames', ({ phone, assessor }) => {
    return async (filter: AssetFilter = { assessorId: assessor.user.id }) => {
      const assets = await listAssets(phone.session.database, filter, {
        origin: TEST_GPS_FIX,
        offset: 0,
        limit: 10,
      });
      return assets.map(({ name }) => name);
    };
  });

it('lists assigned assets critical first, then nearest', async ({
  assignAssets,
  listNames,
  database,
}) => {
  const { lat, lng } = TEST_GPS_FIX;
  const assets = [
    await insertAsset(database, {
      name: 'Far',
      lat: lat - 0.2,
      lng,
      criticality: 'high',
    }),
    await insertAsset(database, { name: 'Near', lat: lat - 0.1, lng }),
    await insertAsset(database, {
      name: 'Remote critical',
      lat: lat - 3,
      lng,
      criticality: 'critical',
    }),
  ];

  await assignAssets(assets.map(({ id }) => id));

  expect(await listNames()).toEqual(['Remote critical', 'Near', 'Far']);
});

it('keeps an assignment open when the asset was assessed before it', async ({
  assignAssets,
  listNames,
  postAssessment,
  asset,
}) => {
  await postAssessment();

  await assignAssets([asset.id]);

  expect(await listNames()).toEqual([asset.name]);
});

it('shows the assets of a disabled assessor as unassigned', async ({
  assignAssets,
  listNames,
  asset,
  database,
  phone,
}) => {
  const colleague = await insertUser(database, { role: 'assessor' });
  await assignAssets([asset.id], colleague.id);

  await updateUser(database, colleague.id, { active: false });
  await phone.syncFully();

  expect(await listNames({ isUnassigned: true })).toEqual([asset.name]);
});

describe('an assigned asset', () => {
  it.beforeEach(({ assignAssets, asset }) => assignAssets([asset.id]));

  it('is not listed as unassigned', async ({ listNames }) => {
    expect(await listNames({ isUnassigned: true })).toEqual([]);
  });

  it("belongs to the event although it is outside the event's area", async ({
    listNames,
    event,
    asset,
  }) => {
    const areaCircle = { lat: -23.7, lng: 133.9, radiusKm: 10 };

    const names = await listNames({
      event: {
        id: event.id,
        areaCircle,
        startedAt: '2025-03-01T00:00:00.000Z',
      },
    });

    expect(names).toEqual([asset.name]);
  });

  it('leaves the list when it is assessed offline', async ({
    listNames,
    phone,
    saveAssessment,
  }) => {
    phone.disconnect();

    await saveAssessment();

    expect(await listNames()).toEqual([]);
  });

  it('leaves the list when it is reassigned', async ({
    assignAssets,
    listNames,
    asset,
    coordinator,
  }) => {
    await assignAssets([asset.id], coordinator.user.id);

    expect(await listNames()).toEqual([]);
  });

  it('stays in the list when it is assessed under another event', async ({
    listNames,
    saveAssessment,
    asset,
    database,
  }) => {
    const otherEvent = await insertEvent(database);

    await saveAssessment({ eventId: otherEvent.id });

    expect(await listNames()).toEqual([asset.name]);
  });

  it('returns to the list when its assessment is voided', async ({
    listNames,
    saveAssessment,
    asset,
    postVoid,
    phone,
  }) => {
    const { id } = await saveAssessment();

    await postVoid(id).expect(200);
    await phone.syncFully();

    expect(await listNames()).toEqual([asset.name]);
  });

  it("counts as done in its assessor's progress once anybody assesses it", async ({
    postAssessment,
    coordinator,
    assessor,
    event,
    phone,
  }) => {
    await postAssessment({}, coordinator);
    await phone.syncFully();

    expect(
      await listAssessorProgress(phone.session.database, event.id),
    ).toEqual([
      { assessorId: assessor.user.id, assignedCount: 1, remainingCount: 0 },
    ]);
  });
});
