import type { DamageCatalogue } from '../findings';

export const FLOOD_DAMAGE: DamageCatalogue = {
  building: [
    {
      rating: 'yellow',
      damageLevel: 2,
      hazards: ['floodwater', 'sewage'],
      restrictions: 'Clean-up crews only. Wear boots and gloves.',
      note: 'Water reached 300 mm above the floor. Linings are soaked but the structure is sound.',
      sceneNames: ['floodedBuilding'],
    },
    {
      rating: 'red',
      damageLevel: 3,
      hazards: ['floodwater', 'groundMovement', 'structuralDamage'],
      restrictions: 'No entry until the footings are inspected.',
      note: 'Flooded to the window sills. Footings are undermined on the river side and the wall has cracked.',
      sceneNames: ['floodedBuilding', 'crackedWall'],
    },
  ],
  power: [
    {
      rating: 'yellow',
      damageLevel: 1,
      hazards: ['fallenTrees'],
      restrictions: 'Authorised crews only.',
      note: 'A tree carried by the flood has flattened the fence. Water stayed below the switchgear.',
      sceneNames: ['substation'],
    },
    {
      rating: 'red',
      damageLevel: 3,
      hazards: ['leaning', 'liveWires', 'groundMovement'],
      restrictions: 'Stay 10 m from the pole.',
      note: 'Pole footing has washed out and the lines are down.',
      sceneNames: ['leaningPole'],
    },
  ],
  water: [
    {
      rating: 'yellow',
      damageLevel: 2,
      hazards: ['sewage'],
      restrictions: 'Boil water until test results are back.',
      note: 'Floodwater entered the valve pit, and the tank has a slow leak.',
      sceneNames: ['leakingTank'],
    },
    {
      rating: 'red',
      damageLevel: 3,
      hazards: ['groundMovement', 'sewage'],
      restrictions: 'Keep out. The ground is unstable.',
      note: 'Scour has exposed the main and it has parted at a joint.',
      sceneNames: ['burstMain'],
    },
  ],
  road: [
    {
      rating: 'yellow',
      damageLevel: 1,
      hazards: ['floodwater'],
      restrictions: 'High-clearance vehicles only.',
      note: '200 mm of slow water over the road. Surface is firm underneath.',
      sceneNames: ['floodedRoad'],
    },
    {
      rating: 'red',
      damageLevel: 3,
      hazards: ['floodwater', 'groundMovement'],
      restrictions: 'Road closed in both directions.',
      note: 'The current has cut through the embankment and taken one lane.',
      sceneNames: ['roadWashout', 'floodedRoad'],
    },
  ],
  bridge: [
    {
      rating: 'yellow',
      damageLevel: 1,
      hazards: ['floodwater'],
      restrictions: 'Cross in daylight only.',
      note: 'River is just below the deck, with debris building up.',
      sceneNames: ['debrisAtBridge'],
    },
    {
      rating: 'red',
      damageLevel: 4,
      hazards: ['collapse', 'floodwater'],
      restrictions: 'Closed. Barriers are up at both ends.',
      note: 'The middle span has dropped into the channel.',
      sceneNames: ['droppedSpan'],
    },
  ],
};
