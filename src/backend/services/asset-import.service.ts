import type {
  ColumnMapping,
  ImportLayout,
  ImportOptions,
  ImportResult,
  TableSummary,
} from '@standfast/domain';
import { runWithAdvisoryLock } from '../database/advisory-lock';
import type { Database } from '../database/database';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  detectColumnMapping,
  resolveColumnMapping,
} from '../import/column-mapping';
import { createImportPlan, type ImportPlan } from '../import/import-plan';
import { matchRows } from '../import/match-rows';
import { parseRows } from '../import/parse-rows';
import { summarisePlan } from '../import/plan-summary';
import { readTable, type Table } from '../import/read-table';
import { getCellText } from '../import/sheet';
import {
  insertImportedAssets,
  listRegisterNames,
  listStoredAssets,
  updateImportedAssets,
} from '../models/asset-import.model';
import { truncateText } from '../truncate-text';

/** Feed readers wait for each write transaction, so a long one would stop every phone's sync. */
const BATCH_ROW_COUNT = 500;
const EXAMPLE_SEARCH_ROW_COUNT = 100;
const MAX_EXAMPLE_LENGTH = 60;
const MAX_UNKNOWN_CATEGORY_COUNT = 10;

export interface ImportRequest {
  content: Uint8Array;
  options: ImportOptions;
  isDryRun: boolean;
  /** Null for an import from the command line. */
  authorId: string | null;
}

function summariseTable(
  { sheetName, ignoredSheetNames, headerRowNumber, rows }: Table,
  columnMapping: ColumnMapping,
): TableSummary {
  return {
    sheetName,
    ignoredSheetNames,
    headerRowNumber,
    rowCount: rows.length,
    columnMapping,
  };
}

function findExample({ rows }: Table, columnIndex: number): string {
  const example = rows
    .slice(0, EXAMPLE_SEARCH_ROW_COUNT)
    .map(row => getCellText(row, columnIndex))
    .find(text => text !== '');
  return truncateText(example ?? '', MAX_EXAMPLE_LENGTH);
}

/** Succeeds even when required columns are not recognised, so that the caller can map them. */
export async function readImportLayout(
  { database }: Dependencies,
  content: Uint8Array,
): Promise<ImportLayout> {
  const table = await readTable(content);
  return {
    ...summariseTable(table, detectColumnMapping(table.headers)),
    columns: table.headers.map((header, index) => ({
      header,
      example: findExample(table, index),
    })),
    registerNames: await listRegisterNames(database),
  };
}

async function commitInBatches<Row>(
  database: Database,
  rows: Row[],
  writeBatch: (transaction: Transaction, batch: Row[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    await runInTransaction(database, transaction =>
      writeBatch(transaction, rows.slice(start, start + BATCH_ROW_COUNT)),
    );
  }
}

async function commitPlan(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { created, updated }: ImportPlan,
  authorId: string | null,
): Promise<void> {
  const now = clock.now().toISOString();
  await commitInBatches(
    database,
    updated.map(({ asset, changes }) => ({ id: asset.id, ...changes })),
    (transaction, batch) => updateImportedAssets(transaction, batch, now),
  );
  await commitInBatches(
    database,
    created.map(({ asset }) => asset),
    (transaction, batch) =>
      insertImportedAssets(transaction, batch, authorId, now),
  );
}

/** Validates the whole file before the first write. Repeating an interrupted import completes it. */
export async function importAssets(
  {
    database,
    config,
    clock,
  }: Pick<Dependencies, 'database' | 'config' | 'clock'>,
  { content, options, isDryRun, authorId }: ImportRequest,
): Promise<ImportResult> {
  const table = await readTable(content);
  const columnMapping = resolveColumnMapping(
    table.headers,
    options.columnMapping,
  );
  const { assetRows, invalidRows, unknownCategories } = parseRows(table, {
    columnMapping,
    registerName: options.registerName,
    bounds: config.territory.bounds,
  });

  async function processRows(connection: Database): Promise<ImportResult> {
    const assets = await listStoredAssets(connection);
    const { matches, skippedRows } = matchRows(assetRows, assets);
    const plan = createImportPlan(matches, options);
    if (!isDryRun) {
      await commitPlan({ database: connection, clock }, plan, authorId);
    }
    return {
      ...summariseTable(table, columnMapping),
      ...summarisePlan(plan),
      skippedRows: [...invalidRows, ...skippedRows].sort(
        (first, second) => first.rowNumber - second.rowNumber,
      ),
      unknownCategories: unknownCategories.slice(0, MAX_UNKNOWN_CATEGORY_COUNT),
    };
  }

  return isDryRun
    ? processRows(database)
    : runWithAdvisoryLock(database, 'assetImport', processRows);
}
