import { randomUUID } from 'node:crypto';
import { assetSchema } from '@standfast/domain';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertAsset,
  insertAssets,
} from '../../../tests/support/records/core-records';

const ASSET_BODY = {
  id: randomUUID(),
  name: 'Katherine Clinic',
  category: 'clinic',
  criticality: 'critical',
  lat: -14.465,
  lng: 132.264,
};
const SYDNEY = { lat: -33.87, lng: 151.21 };

describe('POST /assets', () => {
  it('stores an unassessed asset with a code', async ({ admin }) => {
    const response = await admin.post('/assets').send(ASSET_BODY);

    expect(response.status).toBe(201);
    expect(assetSchema.strict().parse(response.body)).toMatchObject({
      ...ASSET_BODY,
      code: 'A-0001',
      latestRating: null,
      archived: false,
    });
  });

  it('extends the code to five digits after A-9999', async ({
    database,
    admin,
  }) => {
    await sql`select setval('asset_code_sequence', 9999)`.execute(database);

    const response = await admin.post('/assets').send(ASSET_BODY);

    expect(response.body.code).toBe('A-10000');
  });

  it('returns 200 and the stored asset for a repeated id', async ({
    admin,
  }) => {
    const first = await admin.post('/assets').send(ASSET_BODY);

    await admin.post('/assets').send(ASSET_BODY).expect(200, first.body);
  });

  it('uses up no code for a repeated id', async ({ database, admin }) => {
    await admin.post('/assets').send(ASSET_BODY);
    await admin.post('/assets').send(ASSET_BODY);

    expect((await insertAsset(database)).code).toBe('A-0002');
  });

  it('returns 422 for a position outside the territory', async ({ admin }) => {
    const response = await admin
      .post('/assets')
      .send({ ...ASSET_BODY, ...SYDNEY });

    expectError(response, 422, 'outside_territory', ['lat', 'lng']);
  });

  it('returns 400 naming every invalid field', async ({ admin }) => {
    const response = await admin
      .post('/assets')
      .send({ ...ASSET_BODY, lat: 91, category: 'castle' });

    expectError(response, 400, 'invalid_input', ['lat', 'category']);
  });
});

describe('GET /assets', () => {
  it('lists every asset once, in pages of 500', async ({
    database,
    assessor,
  }) => {
    const expectedIds = await insertAssets(database, 501);

    const { body: firstPage } = await assessor.get('/assets');
    const { body: lastPage } = await assessor
      .get('/assets')
      .query({ cursor: firstPage.nextCursor });

    const items = [...firstPage.items, ...lastPage.items];
    expect(firstPage.items).toHaveLength(500);
    expect(items.map(item => item.id)).toEqual(expectedIds.toSorted());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns one asset by id', async ({ assessor, asset }) => {
    await assessor.get(`/assets/${asset.id}`).expect(200, asset);
  });

  it('lists nothing for a contractor user', async ({
    database,
    contractorLead,
  }) => {
    await insertAsset(database);

    const response = await contractorLead.get('/assets');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });
});

describe('PATCH /assets/:id', () => {
  it('archives an asset and keeps its other fields', async ({
    server,
    admin,
    asset,
  }) => {
    server.clock.advanceTime(1000);

    const response = await admin
      .patch(`/assets/${asset.id}`)
      .send({ archived: true });

    expect(response.body).toEqual({
      ...asset,
      archived: true,
      updatedAt: server.clock.now().toISOString(),
      changeSequence: expect.any(Number),
    });
  });

  it('ignores latestRating in the body', async ({ admin, asset }) => {
    const response = await admin
      .patch(`/assets/${asset.id}`)
      .send({ latestRating: 'green' });

    expect(response.body.latestRating).toBeNull();
  });

  it('returns 400 when archived is not a boolean', async ({ admin, asset }) => {
    const response = await admin
      .patch(`/assets/${asset.id}`)
      .send({ archived: 'yes' });

    expectError(response, 400, 'invalid_input', ['archived']);
  });

  it('returns 422 when one coordinate moves the asset outside the territory', async ({
    admin,
    asset,
  }) => {
    const response = await admin
      .patch(`/assets/${asset.id}`)
      .send({ lng: SYDNEY.lng });

    expectError(response, 422, 'outside_territory', ['lng']);
  });

  it('renames an asset that is already outside the territory', async ({
    database,
    admin,
  }) => {
    const asset = await insertAsset(database, SYDNEY);

    const response = await admin
      .patch(`/assets/${asset.id}`)
      .send({ ...SYDNEY, name: 'Depot' });

    expect(response.body.name).toBe('Depot');
  });
});
