import {
  IMPORT_FIELDS,
  type ImportResult,
  type SampleRow,
} from '@standfast/domain';
import type { ImportPlan, MatchedRow, NewRow } from './import-plan';

const SAMPLE_ROW_COUNT = 100;

type PlanSummary = Pick<
  ImportResult,
  'createdCount' | 'updatedCount' | 'unchangedCount' | 'sampleRows'
>;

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
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: unchanged.length,
    sampleRows: {
      created: created.slice(0, SAMPLE_ROW_COUNT).map(describeNewRow),
      updated: updated.slice(0, SAMPLE_ROW_COUNT).map(describeMatchedRow),
      unchanged: unchanged.slice(0, SAMPLE_ROW_COUNT).map(describeMatchedRow),
    },
  };
}
