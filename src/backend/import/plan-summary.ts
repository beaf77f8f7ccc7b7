import {
  getDistanceMetres,
  IMPORT_FIELDS,
  type ImportResult,
  type SampleRow,
} from '@standfast/domain';
import { foldText } from './cell-text';
import type { ImportPlan, MatchedRow, NewRow } from './import-plan';
import { SAME_SITE_METRES } from './site-index';

const SAMPLE_ROW_COUNT = 100;

type PlanSummary = Pick<
  ImportResult,
  | 'createdCount'
  | 'updatedCount'
  | 'unchangedCount'
  | 'replacedCount'
  | 'sampleRows'
>;

function isReplacement({ row, asset }: MatchedRow): boolean {
  return (
    getDistanceMetres(asset, row) > SAME_SITE_METRES &&
    foldText(row.name) !== foldText(asset.name)
  );
}

function describeNewRow({ row, asset }: NewRow): SampleRow {
  return {
    rowNumber: row.rowNumber,
    name: row.name,
    category: asset.category,
    asset: null,
    changedFields: [],
  };
}

function describeMatchedRow({ row, asset, changes }: MatchedRow): SampleRow {
  return {
    rowNumber: row.rowNumber,
    name: row.name,
    category: changes.category ?? asset.category,
    asset: { code: asset.code, name: asset.name },
    changedFields: IMPORT_FIELDS.filter(field => field in changes),
  };
}

export function summarisePlan({
  created,
  updated,
  unchanged,
}: ImportPlan): PlanSummary {
  const replaced = updated.filter(isReplacement);
  const edited = updated.filter(row => !isReplacement(row));
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: unchanged.length,
    replacedCount: replaced.length,
    sampleRows: {
      created: created.slice(0, SAMPLE_ROW_COUNT).map(describeNewRow),
      updated: [...replaced, ...edited]
        .slice(0, SAMPLE_ROW_COUNT)
        .map(describeMatchedRow),
      unchanged: unchanged.slice(0, SAMPLE_ROW_COUNT).map(describeMatchedRow),
    },
  };
}
