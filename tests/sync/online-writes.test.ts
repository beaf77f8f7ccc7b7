import { randomUUID } from 'node:crypto';
import { assetFieldsSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { saveRecord } from '../../src/mobile/services/api/online-writes';
import { NetworkError } from '../../src/mobile/services/api/request-errors';
import { dropRequest, loseResponse } from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/sync-fixtures';

const it = syncIt.extend('renameAsset', async ({ coordinatorPhone, asset }) => {
  await coordinatorPhone.syncFully();
  return (name: string) =>
    saveRecord(coordinatorPhone.session, 'assets', {
      id: asset.id,
      original: asset,
      fields: { name },
    });
});

describe('an edit', () => {
  it('shows before the next pull', async ({
    coordinatorPhone,
    renameAsset,
    asset,
  }) => {
    coordinatorPhone.network.injectFault(dropRequest, {
      route: 'GET /sync/changes',
    });

    await renameAsset('Nightcliff School');

    expect(await coordinatorPhone.findAsset(asset.id)).toMatchObject({
      name: 'Nightcliff School',
    });
  });

  it('fails offline, and leaves the replica unchanged', async ({
    coordinatorPhone,
    renameAsset,
    asset,
  }) => {
    coordinatorPhone.disconnect();

    await expect(renameAsset('Nightcliff School')).rejects.toThrow(
      NetworkError,
    );

    expect(await coordinatorPhone.findAsset(asset.id)).toEqual(asset);
  });

  it('does not overwrite a newer rating when its response is delayed', async ({
    coordinatorPhone,
    renameAsset,
    postAssessment,
    asset,
  }) => {
    const hold = coordinatorPhone.network.holdNextResponse(
      `PATCH /assets/${asset.id}`,
    );
    const edit = renameAsset('Nightcliff School');
    await hold.waitUntilHeld();
    await postAssessment({ rating: 'red' }).expect(201);
    await coordinatorPhone.syncFully();

    hold.release();
    await edit;

    expect(await coordinatorPhone.getRating(asset.id)).toBe('red');
  });

  it('keeps the change that another user made to another field', async ({
    renameAsset,
    admin,
    asset,
  }) => {
    await admin
      .patch(`/assets/${asset.id}`)
      .send({ criticality: 'critical' })
      .expect(200);

    const savedAsset = await renameAsset('Nightcliff School');

    expect(savedAsset).toMatchObject({
      name: 'Nightcliff School',
      criticality: 'critical',
    });
  });
});

describe('a create that is repeated after a lost response', () => {
  it('stores the latest input in the same record', async ({
    coordinatorPhone,
    coordinator,
    asset,
  }) => {
    const id = randomUUID();
    const createAsset = (name: string) =>
      saveRecord(coordinatorPhone.session, 'assets', {
        id,
        original: null,
        fields: { ...assetFieldsSchema.parse(asset), name },
      });
    coordinatorPhone.network.injectFault(loseResponse, {
      route: 'POST /assets',
      count: 1,
    });
    await expect(createAsset('Parap Clinc')).rejects.toThrow(NetworkError);

    await createAsset('Parap Clinic');

    const response = await coordinator.get(`/assets/${id}`).expect(200);
    expect(response.body.name).toBe('Parap Clinic');
  });
});
