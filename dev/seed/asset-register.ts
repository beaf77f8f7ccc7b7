import type { SimpleFaker } from '@faker-js/faker';
import {
  getDistanceMetres,
  type AssetInput,
  type Position,
} from '@standfast/domain';
import { DEFAULT_PHONE_POSITION } from '../data/localities';
import { ESSENTIAL_ASSETS } from './asset-templates';
import {
  isOnLand,
  pickPositionNear,
  readCoastline,
  readLocalities,
} from './geography';
import { getLocalityProfile } from './locality-profiles';

/** The asset nearest to DEFAULT_PHONE_POSITION. The seed never assesses it. */
export const NEARBY_ASSET_NAME = 'Malak Primary School';

const NEARBY_ASSET_POSITION: Position = {
  lat: DEFAULT_PHONE_POSITION.lat + 0.0004,
  lng: DEFAULT_PHONE_POSITION.lng,
};

const MIN_SPACING_METRES = 100;

export function generateAssetRegister(random: SimpleFaker): AssetInput[] {
  const coastline = readCoastline();
  const assets: AssetInput[] = [];

  function pickSite(centre: Position, extentMetres: number): Position {
    const site = pickPositionNear(random, centre, extentMetres);
    const isVacant = [NEARBY_ASSET_POSITION, ...assets].every(
      position => getDistanceMetres(site, position) >= MIN_SPACING_METRES,
    );
    return isVacant && isOnLand(site, coastline)
      ? site
      : pickSite(centre, extentMetres);
  }

  for (const locality of readLocalities()) {
    const profile = getLocalityProfile(locality);
    const templates = [
      ...ESSENTIAL_ASSETS,
      ...random.helpers.arrayElements(
        profile.templates,
        profile.assetCount - ESSENTIAL_ASSETS.length,
      ),
    ];
    for (const [namePattern, category, criticality] of templates) {
      const street = random.helpers.arrayElement(profile.streets);
      const streetNumber = random.number.int({ min: 1, max: 90 });
      const name = namePattern
        .replace('{locality}', locality.name)
        .replace('{street}', street);
      const position =
        name === NEARBY_ASSET_NAME
          ? NEARBY_ASSET_POSITION
          : pickSite(locality, profile.extentMetres);
      assets.push({
        id: random.string.uuid(),
        externalId: null,
        name,
        category,
        criticality,
        addressText: `${streetNumber} ${street}, ${locality.name}`,
        ...position,
      });
    }
  }
  return assets;
}
