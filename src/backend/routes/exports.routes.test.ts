import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { createSignedInClient } from '../../../tests/support/api/requests';
import { parseCsv } from '../../../tests/support/csv';
import {
  listBlockedConnections,
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/import-fixtures';
import {
  insertAsset,
  insertAssets,
  insertEvent,
} from '../../../tests/support/records/core-records';
import type { NewAsset } from '../models/asset.model';

const PATH = '/exports/assets.csv';

describe('GET /exports/assets.csv', () => {
  it('has every asset when they fill more than one batch of 500', async ({
    coordinator,
    database,
  }) => {
    await insertAssets(database, 501);

    const { text } = await coordinator.get(PATH);

    expect(parseCsv(text)).toHaveLength(501);
  });

  it('starts with a byte-order mark', async ({ coordinator }) => {
    const { text } = await coordinator.get(PATH);

    expect(text).toMatch(/^\uFEFFStandfast code,Name,/);
  });

  it("names the file with the territory's date", async ({ server }) => {
    server.clock.setTime('2025-03-10T15:00:00Z');
    const client = await createSignedInClient(server, { role: 'coordinator' });

    const response = await client.get(PATH);

    expect(response.get('Content-Disposition')).toContain(
      'standfast-assets-2025-03-11.csv',
    );
  });

  it("writes times in the territory's zone", async ({
    coordinator,
    database,
  }) => {
    await insertAsset(database, {
      latestRating: 'red',
      ratedAt: '2025-03-10T14:35:00.000Z',
    });

    const { text } = await coordinator.get(PATH);

    expect(parseCsv(text)).toMatchObject([
      { 'Rated at (Australia/Darwin)': '2025-03-11 00:05' },
    ]);
  });

  it('does not call a green from before an active event safe', async ({
    coordinator,
    database,
  }) => {
    await insertAsset(database, {
      latestRating: 'green',
      ratedAt: '2025-01-01T00:00:00.000Z',
    });
    await insertEvent(database, {
      name: 'Cyclone Marcus',
      startDate: '2025-03-01',
    });

    const { text } = await coordinator.get(PATH);

    expect(parseCsv(text)).toMatchObject([
      { Rating: 'Not checked since Cyclone Marcus' },
    ]);
  });

  it.for(['=1+1', '+61 depot', '-Annex', '@home', '=A1\nB'])(
    'escapes the name %j',
    async (name, { coordinator, database }) => {
      await insertAsset(database, { name });

      const { text } = await coordinator.get(PATH);

      expect(parseCsv(text)).toMatchObject([{ Name: `'${name}` }]);
    },
  );

  it('writes a negative coordinate as a number', async ({
    coordinator,
    asset,
  }) => {
    const { text } = await coordinator.get(PATH);

    expect(text).toContain(`,${asset.lat},${asset.lng},`);
  });

  it.for([
    ['category=clinic,water', ['Clinic']],
    ['criticality=normal', ['School']],
    ['rating=unassessed', ['School']],
    ['rating=red&category=school', []],
  ] as const)(
    'filters by %s',
    async ([query, expectedNames], { coordinator, database }) => {
      await insertAsset(database, { name: 'School' });
      await insertAsset(database, {
        name: 'Clinic',
        category: 'clinic',
        criticality: 'high',
        latestRating: 'red',
        ratedAt: '2025-03-10T00:00:00.000Z',
      });

      const { text } = await coordinator.get(`${PATH}?${query}`).expect(200);

      expect(parseCsv(text).map(row => row.Name)).toEqual(expectedNames);
    },
  );

  it('returns 400 for an unknown filter value', async ({ coordinator }) => {
    const response = await coordinator.get(`${PATH}?rating=purple`);

    expectError(response, 400, 'invalid_input', ['rating.0']);
  });

  it('returns 503 when its database connection is lost', async ({
    coordinator,
    database,
  }) => {
    const lockHolder = await openTransaction(database);
    await sql`lock table assets`.execute(lockHolder);
    const { result } = await runUntilBlocked(database, coordinator.get(PATH));
    const [processId] = await listBlockedConnections(database);

    await sql`select pg_terminate_backend(${processId})`.execute(database);

    expectError(await result, 503, 'service_unavailable');
  });
});

describe('importing the asset export', () => {
  it.for<[string, Partial<NewAsset>[]]>([
    [
      'text that starts like a formula',
      [{ name: '=SUM(A1)', addressText: '-' }, { name: "'=Hall" }],
    ],
    [
      'quotes, line breaks and repeated spaces',
      [{ name: 'Hall,  "Old"', addressText: 'Lot 1\r\nCafe\u0301' }],
    ],
    ['an archived duplicate', [{ archived: true }, {}]],
    [
      'one ID in several registers',
      [
        { externalId: '1', registerName: 'Schools' },
        { externalId: '1', registerName: 'Clinics' },
        { externalId: '1' },
        { externalId: '1' },
      ],
    ],
  ])(
    'changes nothing for %s',
    async ([, assets], { coordinator, database, importFile }) => {
      for (const asset of assets) {
        await insertAsset(database, asset);
      }
      const { text } = await coordinator.get(PATH);

      const result = await importFile(text);

      expect(result).toMatchObject({
        rowCount: assets.length,
        unchangedCount: assets.length,
      });
    },
  );

  it('changes nothing after Excel has rounded a coordinate', async ({
    coordinator,
    database,
    importFile,
  }) => {
    await insertAsset(database, { lat: -12.3831234567891 });
    const { text } = await coordinator.get(PATH);

    const result = await importFile(
      text.replace('-12.3831234567891', '-12.38312346'),
    );

    expect(result.unchangedCount).toBe(1);
  });
});
