import type { SimpleFaker } from '@faker-js/faker';
import {
  getDistanceMetres,
  type AssetInput,
  type Position,
} from '@standfast/domain';
import { DEFAULT_PHONE_POSITION } from '../data/localities';
import {
  ESSENTIAL_ASSETS,
  formatAssetName,
} from './catalogues/asset-templates';
import { getLocalityProfile } from './catalogues/locality-profiles';
import {
  isOnLand,
  pickPositionNear,
  readCoastline,
  readLocalities,
} from './geography';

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

  function pickVacantPosition(
    centre: Position,
    extentMetres: number,
  ): Position {
    const position = pickPositionNear(random, centre, extentMetres);
    const isVacant = [NEARBY_ASSET_POSITION, ...assets].every(
      other => getDistanceMetres(position, other) >= MIN_SPACING_METRES,
    );
    return isVacant && isOnLand(position, coastline)
      ? position
      : pickVacantPosition(centre, extentMetres);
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
      const name = formatAssetName(namePattern, {
        localityName: locality.name,
        street,
      });
      const position =
        name === NEARBY_ASSET_NAME
          ? NEARBY_ASSET_POSITION
          : pickVacantPosition(locality, profile.extentMetres);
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
