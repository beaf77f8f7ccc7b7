import type { Locality } from '../../data/localities';
import {
  COMMUNITY_ASSETS,
  SUBURB_ASSETS,
  TOWN_ASSETS,
  type AssetTemplate,
} from './asset-templates';

export interface LocalityProfile {
  assetCount: number;
  /** The largest offset of an asset from the locality's centre. */
  extentMetres: number;
  streets: string[];
  /** The assets that the locality can have in addition to ESSENTIAL_ASSETS. */
  templates: AssetTemplate[];
}

/** No street appears twice, because some assets are named after theirs. */
const STREETS_BY_LOCALITY: Record<string, string[]> = {
  Darwin: [
    'Mitchell Street',
    'Smith Street',
    'Cavenagh Street',
    'McMinn Street',
  ],
  Palmerston: ['Chung Wah Terrace', 'University Avenue', 'Roystonea Avenue'],
  Katherine: [
    'Giles Street',
    'Chambers Drive',
    'Maluka Road',
    'Bicentennial Road',
  ],
  'Alice Springs': [
    'Todd Street',
    'Gap Road',
    'Larapinta Drive',
    'Undoolya Road',
  ],
  'Tennant Creek': ['Paterson Street', 'Peko Road', 'Schmidt Street'],
  Nhulunbuy: ['Arnhem Road', 'Matthew Flinders Way', 'Chesterfield Circuit'],
  Larrakeyah: ['Packard Street', 'Allen Avenue', 'Marella Street'],
  'Stuart Park': ['Westralia Street', 'Duke Street', 'Coronation Drive'],
  Parap: ['Gregory Street', 'Ross Smith Avenue', 'Urquhart Street'],
  'Fannie Bay': ['East Point Road', 'Philip Street', 'Conigrave Street'],
  Ludmilla: ['Bagot Road', 'Nemarluk Drive', 'Fitzer Drive'],
  Nightcliff: ['Progress Drive', 'Aralia Street', 'Pandanus Street'],
  'Rapid Creek': ['Ryland Road', 'Chapman Road', 'Rossiter Street'],
  Tiwi: ['Rocklands Drive', 'Henbury Avenue', 'Calvert Street'],
  Marrara: ['Abala Road', 'McMillans Road', 'Lee Point Road'],
  Malak: ['Dalwood Crescent', 'Mueller Road', 'Holzerland Street'],
  Karama: ['Kalymnos Drive', 'Koolinda Crescent', 'Livistona Road'],
  Berrimah: ['Makagon Road', 'Pruen Road', 'Hidden Valley Road'],
  Driver: ['Tilston Avenue', 'Dwyer Circuit', 'Lorna Lim Terrace'],
  Durack: ['Woodlake Boulevard', 'Packard Avenue', 'Kooyonga Parade'],
  Moulden: ['Temple Terrace', 'Bonson Terrace', 'Elrundie Avenue'],
  Rosebery: ['Forrest Parade', 'Owston Avenue', 'Belyuen Road'],
};

const COMMUNITY_STREETS = ['Main Road', 'Airstrip Road', 'Store Road'];

const TOWN_ASSET_COUNTS: Record<string, number> = {
  Darwin: 44,
  Palmerston: 38,
  Katherine: 36,
  'Alice Springs': 34,
  'Tennant Creek': 18,
  Nhulunbuy: 18,
};

export function getLocalityProfile({ name, kind }: Locality): LocalityProfile {
  const streets = STREETS_BY_LOCALITY[name] ?? COMMUNITY_STREETS;
  const townAssetCount = TOWN_ASSET_COUNTS[name];
  if (townAssetCount !== undefined) {
    return {
      assetCount: townAssetCount,
      extentMetres: 1300,
      streets,
      templates: [...TOWN_ASSETS, ...SUBURB_ASSETS],
    };
  }
  if (kind === 'town or community') {
    return {
      assetCount: 10,
      extentMetres: 600,
      streets,
      templates: COMMUNITY_ASSETS,
    };
  }
  return {
    assetCount: 20,
    extentMetres: 750,
    streets,
    templates: SUBURB_ASSETS,
  };
}
