import type { BuildingElement, Condition } from '@standfast/domain';
import type { SceneName } from '../illustrations/renderer';

export interface DetailedFindingsTemplate {
  elements: [
    element: BuildingElement,
    condition: Condition,
    note: string,
    sceneName?: SceneName,
  ][];
  typicalCost: number;
  /** The work that remains after the first repair in `REPAIRS`. */
  recommendedActions: string[];
}

/** What a detailed assessment finds, keyed by the main scene of the rapid assessment before it. */
export const DETAILED_FINDINGS: Partial<
  Record<SceneName, DetailedFindingsTemplate>
> = {
  liftedRoof: {
    elements: [
      ['structure', 2, 'Trusses and tie-downs are sound.'],
      [
        'roof',
        4,
        'About 60 m² of sheeting has lifted. Ceiling is sagging.',
        'liftedRoof',
      ],
      ['walls', 3, 'Three louvre banks are broken.', 'brokenWindows'],
      ['services', 3, 'Lighting in the east wing is wet and isolated.'],
      ['access', 1, ''],
    ],
    typicalCost: 68_000,
    recommendedActions: [
      'Replace the east wing ceiling and insulation',
      'Test and recommission the lighting circuits',
      'Replace three louvre banks',
    ],
  },
  missingRoof: {
    elements: [
      ['structure', 4, 'Five trusses have pulled from the top plate.'],
      ['roof', 5, 'Two thirds of the sheeting is gone.', 'missingRoof'],
      ['walls', 3, 'Plumb, but all linings are soaked.', 'brokenWindows'],
      ['services', 5, 'Switchboard is open to the weather.'],
    ],
    typicalCost: 340_000,
    recommendedActions: [
      'Replace five trusses and upgrade the tie-downs',
      'Replace the switchboard and rewire',
      'Strip wet linings and treat for mould',
    ],
  },
  treeOnBuilding: {
    elements: [
      ['structure', 2, 'One rafter tail is split. No racking.'],
      ['roof', 4, 'Eaves are crushed over 6 m.', 'treeOnBuilding'],
      ['access', 3, 'Roots have lifted the side path.'],
    ],
    typicalCost: 27_000,
    recommendedActions: [
      'Relay the side path',
      'Have an arborist check the remaining trees',
    ],
  },
  crackedWall: {
    elements: [
      ['structure', 3, 'Bond beam is intact. No settlement.'],
      ['roof', 2, ''],
      [
        'walls',
        4,
        'Stepped crack up to 8 mm wide in the rear wall.',
        'crackedWall',
      ],
    ],
    typicalCost: 46_000,
    recommendedActions: [
      'Get an asbestos clearance for the storeroom',
      'Fit crack gauges to the rear wall',
    ],
  },
  collapsedBuilding: {
    elements: [
      [
        'structure',
        5,
        'End frame has failed at the base plates.',
        'collapsedBuilding',
      ],
      ['roof', 5, 'Came down with the frame.'],
      ['walls', 5, 'Cracked through on three sides.', 'crackedWall'],
    ],
    typicalCost: 920_000,
    recommendedActions: [
      'Disconnect and cap all services',
      'Demolish the building and clear the slab',
    ],
  },
  floodedBuilding: {
    elements: [
      ['structure', 3, 'Some scour beside the slab on the river side.'],
      ['roof', 1, ''],
      ['walls', 4, 'Linings and door frames have swollen.', 'floodedBuilding'],
      ['services', 4, 'Outlets went under and the sewer backed up.'],
    ],
    typicalCost: 115_000,
    recommendedActions: [
      'Replace the flooded outlets and test the wiring',
      'Flush and inspect the sewer line',
    ],
  },
  substation: {
    elements: [
      ['services', 2, 'Transformer oil level and bushings are normal.'],
      ['access', 4, 'Fence and vehicle gate are down.', 'substation'],
    ],
    typicalCost: 19_000,
    recommendedActions: ['Rehang the vehicle gate and test its earthing'],
  },
  leakingTank: {
    elements: [
      [
        'structure',
        4,
        'One brace has buckled and a seam is weeping.',
        'leakingTank',
      ],
      ['services', 3, 'Level sensor is not reporting.'],
    ],
    typicalCost: 54_000,
    recommendedActions: [
      'Replace the level sensor',
      'Disinfect the tank and sample the supply',
    ],
  },
  roadWashout: {
    elements: [
      [
        'structure',
        5,
        'Culvert has separated under the embankment.',
        'roadWashout',
      ],
      ['access', 5, 'Not passable by any vehicle.'],
    ],
    typicalCost: 210_000,
    recommendedActions: [
      'Replace the culvert and headwalls',
      'Place rock protection on both batters',
    ],
  },
};
