import {
  getDistanceMetres,
  isFarFromAsset,
  type SkippedRow,
} from '@standfast/domain';
import type { StoredAsset } from '../models/asset-import.model';
import { foldText, normaliseText } from './cell-text';
import type { AssetRow } from './parse-rows';
import { SAME_SITE_METRES, SiteIndex } from './site-index';

export interface RowMatch {
  row: AssetRow;
  /** Undefined when the row is a new asset. */
  asset: StoredAsset | undefined;
}

interface MatchedRows {
  matches: RowMatch[];
  skippedRows: SkippedRow[];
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

/**
 * Detects a row that describes a different building from the asset that it matches, as when
 * two registers share a file name. The update would give that building the asset's rating.
 */
function findConflict({ row, asset }: RowMatch): SkippedRow | undefined {
  if (!asset || getDistanceMetres(asset, row) <= SAME_SITE_METRES) {
    return undefined;
  }
  const { rowNumber, name } = row;
  const skippedRow = { rowNumber, name, value: `${asset.code} ${asset.name}` };
  if (row.code !== asset.code && foldText(name) !== foldText(asset.name)) {
    return {
      ...skippedRow,
      code: 'conflicting_id',
      message: `has the ID of ${asset.code}, which has another name and position; a different register needs its own registerName`,
    };
  }
  if (asset.latestRating !== null && isFarFromAsset(row, asset)) {
    return {
      ...skippedRow,
      code: 'rated_asset_moved',
      message: `would move ${asset.code}, which has a rating, by ${Math.round(getDistanceMetres(asset, row))} m`,
    };
  }
  return undefined;
}

function describeDuplicateRow(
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
function removeDuplicateRows(candidates: RowMatch[]): MatchedRows {
  const rowsByIdentifier = new Map<string, AssetRow>();
  const rowsBySite = new SiteIndex<AssetRow>();
  const matches: RowMatch[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const { row, asset } of candidates) {
    const identifier = asset?.id ?? getIdKey(row);
    const original = identifier
      ? rowsByIdentifier.get(identifier)
      : rowsBySite.findEntries(row)[0];
    if (original) {
      const code = identifier ? 'repeated_id' : 'repeated_asset';
      skippedRows.push(describeDuplicateRow(row, original.rowNumber, code));
      continue;
    }
    if (identifier) {
      rowsByIdentifier.set(identifier, row);
    }
    rowsBySite.addEntry(row);
    matches.push({ row, asset });
  }
  return { matches, skippedRows };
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
  const { matches, skippedRows } = removeDuplicateRows(
    matchByIdentifier(rankedRows, assets),
  );
  const conflictingRows = matches.flatMap(match => findConflict(match) ?? []);
  const validMatches = matches.filter(match => !findConflict(match));
  return {
    matches: matchBySite(validMatches, assets).sort(
      (first, second) => first.row.rowNumber - second.row.rowNumber,
    ),
    skippedRows: [...conflictingRows, ...skippedRows],
  };
}
