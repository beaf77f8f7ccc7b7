import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type {
  AssetCategory,
  Criticality,
  DisplayRating,
  EventType,
  Hazard,
  TaskAction,
} from '@standfast/domain';

export type IconName = MaterialDesignIconsIconName;

export const RATING_ICONS: Record<DisplayRating, IconName> = {
  green: 'check-circle',
  yellow: 'alert',
  red: 'close-octagon',
  unassessed: 'help-circle',
};

/** Without an outline of their own, for use inside a round map pin. */
export const RATING_PIN_ICONS: Record<DisplayRating, IconName> = {
  green: 'check-bold',
  yellow: 'exclamation-thick',
  red: 'close-thick',
  unassessed: 'help',
};

export const CATEGORY_ICONS: Record<AssetCategory, IconName> = {
  school: 'school-outline',
  clinic: 'hospital-box-outline',
  shelter: 'home-roof',
  power: 'transmission-tower',
  water: 'water-outline',
  road: 'road-variant',
  bridge: 'bridge',
  government: 'bank-outline',
  other: 'office-building-outline',
};

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  cyclone: 'weather-hurricane',
  flood: 'home-flood',
  fire: 'fire',
  storm: 'weather-lightning',
  other: 'alert-circle-outline',
};

export const HAZARD_ICONS: Record<Hazard, IconName> = {
  collapse: 'home-remove',
  leaning: 'angle-acute',
  structuralDamage: 'wall',
  roofDamage: 'home-roof',
  fallingDebris: 'alert',
  groundMovement: 'landslide',
  liveWires: 'flash-alert',
  gasOrFuel: 'gas-cylinder',
  floodwater: 'waves',
  sewage: 'water-alert',
  asbestos: 'biohazard',
  fallenTrees: 'tree',
  other: 'alert-circle',
};

export const CRITICALITY_ICONS: Record<Criticality, IconName> = {
  critical: 'star',
  high: 'star-half-full',
  normal: 'star-outline',
};

export const TASK_ACTION_ICONS: Record<TaskAction, IconName> = {
  allocate: 'send-outline',
  accept: 'check-circle-outline',
  decline: 'undo-variant',
  start: 'play-circle-outline',
  complete: 'camera-outline',
  verify: 'check-decagram-outline',
  reopen: 'restore',
  recall: 'arrow-u-left-top',
  cancel: 'close-circle-outline',
};
