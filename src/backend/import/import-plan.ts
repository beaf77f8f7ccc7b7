import { randomUUID } from 'node:crypto';
import { getDistanceMetres, type ImportOptions } from '@standfast/domain';
import type {
  AssetChanges,
  ImportedAsset,
  StoredAsset,
} from '../models/asset-import.model';
import { normaliseText } from './cell-text';
import { getRegisterKey, type RowMatch } from './match-rows';
import type { AssetRow } from './parse-rows';

/** A spreadsheet program rounds the last digits of a coordinate when it saves. */
const ROUNDING_TOLERANCE_METRES = 0.1;

export interface NewRow {
  row: AssetRow;
  asset: ImportedAsset;
}

export interface MatchedRow {
  row: AssetRow;
  asset: StoredAsset;
  changes: AssetChanges;
}

export interface ImportPlan {
  created: NewRow[];
  updated: MatchedRow[];
  unchanged: MatchedRow[];
}

function createAsset(row: AssetRow, options: ImportOptions): ImportedAsset {
  return {
    id: randomUUID(),
    name: row.name,
    lat: row.lat,
    lng: row.lng,
    category: row.category ?? options.defaultCategory,
    criticality: row.criticality ?? options.defaultCriticality,
    addressText: row.addressText ?? '',
    externalId: row.externalId ?? null,
    registerName: row.externalId ? row.registerName : null,
  };
}

/** An asset keeps its ID when another register gave it, and when the row matched by code. */
function canChangeId(row: AssetRow, asset: StoredAsset): boolean {
  return (
    row.code !== asset.code &&
    (asset.registerName === null ||
      getRegisterKey(asset.registerName) === getRegisterKey(row.registerName))
  );
}

function getChanges(row: AssetRow, asset: StoredAsset): AssetChanges {
  const changes: AssetChanges = {};
  if (row.name !== normaliseText(asset.name)) {
    changes.name = row.name;
  }
  if (getDistanceMetres(asset, row) > ROUNDING_TOLERANCE_METRES) {
    changes.lat = row.lat;
    changes.lng = row.lng;
  }
  if (row.category && row.category !== asset.category) {
    changes.category = row.category;
  }
  if (row.criticality && row.criticality !== asset.criticality) {
    changes.criticality = row.criticality;
  }
  if (row.addressText && row.addressText !== normaliseText(asset.addressText)) {
    changes.addressText = row.addressText;
  }
  const isIdStored =
    asset.registerName !== null && asset.externalId === row.externalId;
  if (row.externalId && !isIdStored && canChangeId(row, asset)) {
    changes.externalId = row.externalId;
    changes.registerName = row.registerName;
  }
  return changes;
}

export function createImportPlan(
  matches: RowMatch[],
  options: ImportOptions,
): ImportPlan {
  const plan: ImportPlan = { created: [], updated: [], unchanged: [] };
  for (const { row, asset } of matches) {
    if (asset) {
      const changes = getChanges(row, asset);
      const outcome = Object.keys(changes).length > 0 ? 'updated' : 'unchanged';
      plan[outcome].push({ row, asset, changes });
    } else {
      plan.created.push({ row, asset: createAsset(row, options) });
    }
  }
  return plan;
}
