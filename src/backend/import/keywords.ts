import {
  ASSET_CATEGORIES,
  CRITICALITIES,
  type AssetCategory,
  type Criticality,
} from '@standfast/domain';
import { foldText } from './cell-text';

const CATEGORY_PATTERNS: Record<AssetCategory, RegExp> = {
  school: /^(.*schools?|colleges?|education)$/,
  clinic: /^(.*clinics?|.*hospitals?|health( centres?)?)$/,
  shelter: /^((cyclone |emergency )?shelters?|evacuation centres?)$/,
  power: /^(power( stations?| plants?)?|substations?|electricity)$/,
  water: /^(water( .*)?|pump stations?)$/,
  road: /^(roads?|highways?)$/,
  bridge: /^(road |rail |foot ?)?bridges?$/,
  government: /^government( buildings?| offices?)?$/,
  other: /^others?$/,
};

export function parseCategory(text: string): AssetCategory | undefined {
  const words = foldText(text);
  return ASSET_CATEGORIES.find(value => CATEGORY_PATTERNS[value].test(words));
}

export function parseCriticality(text: string): Criticality | undefined {
  const words = foldText(text);
  return CRITICALITIES.find(value => value === words);
}
