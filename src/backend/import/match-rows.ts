import type { SkippedRow } from '@standfast/domain';
import type { StoredAsset } from '../models/asset-import.model';
import { normaliseText } from './cell-text';
import type { AssetRow } from './parse-rows';
import { SAME_SITE_METRES, SiteIndex } from './site-index';

export interface RowMatch {
  row: AssetRow;
  /** Undefined when the row is a new asset. */
  asset: StoredAsset | undefined;
}

interface MatchedRows {
  matches: RowMatch[];
  repeatedRows: SkippedRow[];
}

export function getRegisterKey(registerName: string): string {
  return normaliseText(registerName).toLowerCase();
}

/** Undefined unless the record has an ID within a register. */
function getIdKey({
  registerName,
  externalId,
}: AssetRow | StoredAsset): string | undefined {
  return registerName && externalId
    ? `${getRegisterKey(registerName)}\n${externalId}`
    : undefined;
}

function matchByIdentifier(
  rows: AssetRow[],
  assets: StoredAsset[],
): RowMatch[] {
  const assetsByCode = new Map(assets.map(asset => [asset.code, asset]));
  const assetsByIdKey = new Map(assets.map(asset => [getIdKey(asset), asset]));
  assetsByIdKey.delete(undefined);
  return rows.map(row => ({
    row,
    asset: assetsByCode.get(row.code ?? '') ?? assetsByIdKey.get(getIdKey(row)),
  }));
}

function describeRepeat(
  { rowNumber, name }: AssetRow,
  originalRowNumber: number,
  code: 'repeated_id' | 'repeated_asset',
): SkippedRow {
  const message =
    code === 'repeated_id'
      ? `repeats the ID of row ${originalRowNumber}`
      : `has no ID, and repeats the name of row ${originalRowNumber} within ${SAME_SITE_METRES} m`;
  return { rowNumber, name, code, message, originalRowNumber };
}

/** Keeps the first of the rows that share an identifier. A row without one is compared by name and position. */
function removeRepeats(candidates: RowMatch[]): MatchedRows {
  const rowsByIdentifier = new Map<string, AssetRow>();
  const rowsBySite = new SiteIndex<AssetRow>();
  const matches: RowMatch[] = [];
  const repeatedRows: SkippedRow[] = [];

  for (const { row, asset } of candidates) {
    const identifier = asset?.id ?? getIdKey(row);
    const original = identifier
      ? rowsByIdentifier.get(identifier)
      : rowsBySite.findEntries(row)[0];
    if (original) {
      const code = identifier ? 'repeated_id' : 'repeated_asset';
      repeatedRows.push(describeRepeat(row, original.rowNumber, code));
      continue;
    }
    if (identifier) {
      rowsByIdentifier.set(identifier, row);
    }
    rowsBySite.addEntry(row);
    matches.push({ row, asset });
  }
  return { matches, repeatedRows };
}

/** Gives each unmatched row the nearest asset of its name that no other row has, preferring one in use. */
function matchBySite(matches: RowMatch[], assets: StoredAsset[]): RowMatch[] {
  const matchedAssets = new Set(matches.map(({ asset }) => asset));
  const assetsBySite = new SiteIndex<StoredAsset>();
  assets
    .filter(asset => !matchedAssets.has(asset))
    .forEach(asset => assetsBySite.addEntry(asset));

  return matches.map(match => {
    if (match.asset) {
      return match;
    }
    const candidates = assetsBySite
      .findEntries(match.row)
      .filter(candidate => !matchedAssets.has(candidate));
    const asset = candidates.find(({ archived }) => !archived) ?? candidates[0];
    matchedAssets.add(asset);
    return { row: match.row, asset };
  });
}

function getPrecedence({ code, externalId }: AssetRow): number {
  if (code) {
    return 0;
  }
  return externalId ? 1 : 2;
}

/**
 * Matches by Standfast code, else by ID within the register, else by name and
 * position. No two rows match one asset. `matches` is in row order.
 */
export function matchRows(
  rows: AssetRow[],
  assets: StoredAsset[],
): MatchedRows {
  const rankedRows = rows.toSorted(
    (first, second) => getPrecedence(first) - getPrecedence(second),
  );
  const { matches, repeatedRows } = removeRepeats(
    matchByIdentifier(rankedRows, assets),
  );
  return {
    matches: matchBySite(matches, assets).sort(
      (first, second) => first.row.rowNumber - second.row.rowNumber,
    ),
    repeatedRows,
  };
}
