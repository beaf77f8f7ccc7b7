import type { SceneName } from '../illustrations/renderer';
import type { Trade } from './contractor-profiles';

export interface Repair {
  trade: Trade;
  title: string;
  description: string;
  progressNote: string;
  completedSceneName: SceneName;
}

/** Keyed by the main scene of the findings. */
export const REPAIRS: Partial<Record<SceneName, Repair>> = {
  liftedRoof: {
    trade: 'roofing',
    title: 'Refix lifted roof sheets',
    description:
      'Replace the lifted sheets at the eastern end and refix with cyclone screws. Check the battens and dry out the ceiling space.',
    progressNote:
      'Old sheets are off. Two battens were split, so we are replacing those first.',
    completedSceneName: 'repairedBuilding',
  },
  missingRoof: {
    trade: 'roofing',
    title: 'Tarp the building and replace the roof',
    description:
      'Have the power isolated before anyone goes in. Tarp the open section, clear the fallen ceilings, then re-sheet the roof.',
    progressNote:
      'Tarps are on and tied down. New sheets arrive tomorrow morning.',
    completedSceneName: 'repairedBuilding',
  },
  brokenWindows: {
    trade: 'roofing',
    title: 'Board up and reglaze front windows',
    description:
      'Clear the broken glass from the front rooms, board up the openings and reglaze with impact glass.',
    progressNote:
      'Glass is cleared and the openings are boarded. Frames measured for new panes.',
    completedSceneName: 'repairedBuilding',
  },
  treeOnBuilding: {
    trade: 'roofing',
    title: 'Clear tree and rebuild the eaves',
    description:
      'Lift the tree off the end wall, then replace the crushed eaves, fascia and gutter.',
    progressNote:
      'Tree is off the wall. The damage stops at the second rafter.',
    completedSceneName: 'repairedBuilding',
  },
  crackedWall: {
    trade: 'building',
    title: 'Remove broken lining and repair the wall',
    description:
      'Treat the fibre cement lining as asbestos. Remove it under licence, then repair the cracked blockwork.',
    progressNote:
      'Storeroom is sealed and the lining is bagged. Waiting on the clearance certificate.',
    completedSceneName: 'repairedBuilding',
  },
  collapsedBuilding: {
    trade: 'building',
    title: 'Fence the site and prop the walls',
    description:
      'Fence off the building, prop the standing walls and remove the collapsed roof and end wall.',
    progressNote:
      'Fence is up and the north wall is propped. Excavator is booked for the rubble.',
    completedSceneName: 'fencedSite',
  },
  floodedBuilding: {
    trade: 'building',
    title: 'Strip out and repair flood damage',
    description:
      'Remove the wet linings and floor coverings, check the footings, then disinfect, dry and reline.',
    progressNote: 'Linings are out to 1.2 m and the dryers are running.',
    completedSceneName: 'repairedBuilding',
  },
  substation: {
    trade: 'electrical',
    title: 'Clear tree and repair the yard fence',
    description:
      'Remove the fallen tree, replace the flattened fence panels and test the fence earthing.',
    progressNote:
      'Tree is cut up. Temporary panels are closing the gap overnight.',
    completedSceneName: 'repairedPole',
  },
  leaningPole: {
    trade: 'electrical',
    title: 'Replace pole and restring the lines',
    description:
      'Confirm isolation, replace the leaning pole and restring the fallen conductors.',
    progressNote: 'Lines are isolated and earthed. The new pole is on site.',
    completedSceneName: 'repairedPole',
  },
  leakingTank: {
    trade: 'plumbing',
    title: 'Seal the leaking tank',
    description:
      'Lower the water level, reseal the leaking seam and replace any bent bracing on the stand.',
    progressNote: 'Tank is down to a third and the seam is cleaned back.',
    completedSceneName: 'repairedMain',
  },
  burstMain: {
    trade: 'plumbing',
    title: 'Repair the burst main',
    description:
      'Shut off the supply, replace the failed length of main and backfill the washout.',
    progressNote:
      'Supply is off and the trench is pumped out. About 6 m of pipe to replace.',
    completedSceneName: 'repairedMain',
  },
  treeOnRoad: {
    trade: 'civil',
    title: 'Clear fallen tree from the road',
    description:
      'Cut up and remove the tree, sweep the lane and take away the traffic control.',
    progressNote: 'Crown is chipped. Waiting on the loader for the trunk.',
    completedSceneName: 'repairedRoad',
  },
  floodedRoad: {
    trade: 'civil',
    title: 'Clear silt and reopen the road',
    description:
      'Once the water drops, clear silt from the pavement and drains, and replace missing guide posts.',
    progressNote: 'Pavement is swept. Clearing the drains next.',
    completedSceneName: 'repairedRoad',
  },
  roadWashout: {
    trade: 'civil',
    title: 'Rebuild the washed-out pavement',
    description:
      'Cut back the broken edge, fill the washout with rock, then compact and seal.',
    progressNote: 'Rock fill is in and the edge has stopped moving.',
    completedSceneName: 'repairedRoad',
  },
  debrisAtBridge: {
    trade: 'civil',
    title: 'Clear debris from the upstream side',
    description: 'Lift out the logs and check the supports for scour.',
    progressNote: 'Half of the logs are out. No scour so far.',
    completedSceneName: 'repairedBridge',
  },
  droppedSpan: {
    trade: 'civil',
    title: 'Underpin the support and lift the deck',
    description:
      'Keep the crossing closed. Underpin the scoured support, jack the deck level and reset the joint.',
    progressNote:
      'Temporary props are in. Pouring the new footing at low water.',
    completedSceneName: 'repairedBridge',
  },
};
