import type { SimpleFaker } from '@faker-js/faker';
import type { AssetCategory, Findings, Rating } from '@standfast/domain';
import type { SceneName } from './illustrations/renderer';

type StructureType = 'building' | 'power' | 'water' | 'road' | 'bridge';

export interface IllustratedFindings extends Findings {
  /** The illustrations that show this damage. */
  sceneNames: SceneName[];
}

/** Each list has at least one yellow and one red entry. */
export type DamageCatalogue = Record<StructureType, IllustratedFindings[]>;

const STRUCTURE_TYPES: Record<AssetCategory, StructureType> = {
  school: 'building',
  clinic: 'building',
  shelter: 'building',
  government: 'building',
  other: 'building',
  power: 'power',
  water: 'water',
  road: 'road',
  bridge: 'bridge',
};

/** The notes of a green rating, indexed by damage level. */
const GREEN_NOTES: Record<StructureType, [none: string[], minor: string[]]> = {
  building: [
    [
      'Walked the outside and every room. No damage found.',
      'Roof, walls and glazing are intact. Dry inside.',
      'No visible damage. Power and water are on.',
    ],
    [
      'Gutters are blocked and one downpipe is loose.',
      'Some water came in under the doors. Floors are drying.',
      'Shade sail torn and a fence panel down. Building is sound.',
    ],
  ],
  power: [
    ['Equipment and fencing are undamaged. In service.'],
    ['Debris in the yard, clear of the equipment.'],
  ],
  water: [
    ['No leaks. Pressure is normal.'],
    ['Telemetry aerial is bent. Supply is not affected.'],
  ],
  road: [
    ['Clear in both directions. Drains are flowing.'],
    ['Debris on the verge and one sign down. Lanes are clear.'],
  ],
  bridge: [
    ['Deck and supports are sound. No scour.'],
    ['Light debris on the railing. No structural damage.'],
  ],
};

const RATING_WEIGHTS: { value: Rating; weight: number }[] = [
  { value: 'green', weight: 68 },
  { value: 'yellow', weight: 23 },
  { value: 'red', weight: 9 },
];

function createGreenFindings(
  damageLevel: 0 | 1,
  note: string,
): IllustratedFindings {
  return {
    rating: 'green',
    damageLevel,
    hazards: [],
    restrictions: '',
    note,
    sceneNames: [],
  };
}

export function createRepairedFindings(): IllustratedFindings {
  return createGreenFindings(
    1,
    'Checked again after make-safe work. The hazards have been cleared.',
  );
}

export function pickFindings(
  random: SimpleFaker,
  catalogue: DamageCatalogue,
  category: AssetCategory,
  rating: Rating = random.helpers.weightedArrayElement(RATING_WEIGHTS),
): IllustratedFindings {
  const structureType = STRUCTURE_TYPES[category];
  if (rating === 'green') {
    const damageLevel = random.helpers.arrayElement([0, 1] as const);
    const notes = GREEN_NOTES[structureType][damageLevel];
    return createGreenFindings(damageLevel, random.helpers.arrayElement(notes));
  }
  return random.helpers.arrayElement(
    catalogue[structureType].filter(findings => findings.rating === rating),
  );
}
