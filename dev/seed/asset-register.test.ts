import { getDistanceMetres } from '@standfast/domain';
import { describe, expect, it } from 'vitest';
import { DEFAULT_PHONE_POSITION } from '../data/localities';
import { generateAssetRegister, NEARBY_ASSET_NAME } from './asset-register';
import { isOnLand, readCoastline } from './geography';
import { createRandom } from './seed-context';

describe('isOnLand', () => {
  it('returns false for a position in Darwin Harbour', () => {
    expect(isOnLand({ lat: -12.48, lng: 130.82 }, readCoastline())).toBe(false);
  });
});

describe('generateAssetRegister', () => {
  const assets = generateAssetRegister(createRandom());

  it('puts every asset on land', () => {
    const coastline = readCoastline();

    expect(assets.filter(asset => !isOnLand(asset, coastline))).toEqual([]);
  });

  it('gives every asset a unique name', () => {
    expect(new Set(assets.map(asset => asset.name)).size).toBe(assets.length);
  });

  it('puts one asset within 100 m of the default phone position', () => {
    const nearbyAssets = assets.filter(
      asset => getDistanceMetres(DEFAULT_PHONE_POSITION, asset) <= 100,
    );

    expect(nearbyAssets.map(asset => asset.name)).toEqual([NEARBY_ASSET_NAME]);
  });

  it('returns the same assets in every run', () => {
    expect(generateAssetRegister(createRandom())).toEqual(assets);
  });
});
