import { getDistanceMetres } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/offline-fixtures';
import { countAssetsByRating, listAssets } from './assets';

const FIRST_PAGE = { origin: null, offset: 0, limit: 40 };

describe('listAssets', () => {
  it('sorts by name, ignoring letter case', async ({
    database,
    storeAsset,
  }) => {
    for (const name of ['Parap Pool', 'eastside Depot', 'Alawa School']) {
      await storeAsset({ name });
    }

    const assets = await listAssets(database, {}, FIRST_PAGE);

    expect(assets.map(asset => asset.name)).toEqual([
      'Alawa School',
      'eastside Depot',
      'Parap Pool',
    ]);
  });

  it('sorts nearest first, in the order of getDistanceMetres', async ({
    database,
    storeAsset,
  }) => {
    const origin = { lat: -25, lng: 133 };
    // At this latitude, 1.05° of longitude is shorter than 1° of latitude.
    await storeAsset({ name: 'A', lat: -24, lng: 133 });
    await storeAsset({ name: 'B', lat: -25, lng: 134.05 });
    await storeAsset({ name: 'C', lat: -25.1, lng: 132.9 });

    const assets = await listAssets(database, {}, { ...FIRST_PAGE, origin });

    const distances = assets.map(asset => getDistanceMetres(origin, asset));
    expect(assets.map(asset => asset.name)).toEqual(['C', 'B', 'A']);
    expect(distances).toEqual(
      distances.toSorted((first, second) => first - second),
    );
  });

  it('puts each of 5 assets with equal names on exactly one page', async ({
    database,
    storeAsset,
  }) => {
    const assets = await Promise.all(
      Array.from({ length: 5 }, () => storeAsset()),
    );

    const pages = await Promise.all(
      [0, 2, 4].map(offset =>
        listAssets(database, {}, { origin: null, offset, limit: 2 }),
      ),
    );

    expect(pages.map(page => page.length)).toEqual([2, 2, 1]);
    expect(
      pages
        .flat()
        .map(asset => asset.id)
        .sort(),
    ).toEqual(assets.map(asset => asset.id).sort());
  });

  it('filters by the rating of a queued assessment', async ({
    phone,
    database,
    storeAsset,
    target,
  }) => {
    await storeAsset({ id: target.assetId, latestRating: 'green' });

    await phone.saveAssessment({ ...target, rating: 'red' });

    expect(
      await listAssets(database, { ratings: ['green'] }, FIRST_PAGE),
    ).toEqual([]);
    expect(
      await listAssets(database, { ratings: ['red'] }, FIRST_PAGE),
    ).toMatchObject([{ rating: 'red', latestRating: 'red' }]);
  });
});

describe('countAssetsByRating', () => {
  it('counts each asset once, and includes a rating with no assets', async ({
    database,
    storeAsset,
  }) => {
    for (const latestRating of ['red', 'red', 'green', null] as const) {
      await storeAsset({ latestRating });
    }

    expect(await countAssetsByRating(database, {})).toEqual({
      red: 2,
      yellow: 0,
      green: 1,
      unassessed: 1,
    });
  });
});
