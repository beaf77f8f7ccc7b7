import type { BuildingElement, Condition } from '@standfast/domain';
import type { IconName } from '../../config/icons';
import type { Tone } from '../../config/theme';

export const ELEMENT_ICONS: Record<BuildingElement, IconName> = {
  structure: 'pillar',
  roof: 'home-roof',
  walls: 'wall',
  services: 'power-plug-outline',
  access: 'door-open',
};

/** Never green, which would read as a rating of the whole asset. */
export const CONDITION_TONES: Record<Condition, Tone> = {
  1: 'blue',
  2: 'blue',
  3: 'yellow',
  4: 'red',
  5: 'red',
};
