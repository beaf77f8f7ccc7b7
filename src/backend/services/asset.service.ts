import {
  isWithinBounds,
  type Asset,
  type AssetInput,
  type AssetPatch,
  type Bounds,
  type FieldErrors,
  type ListPage,
  type Position,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import {
  findAssetByAuthor,
  findVisibleAsset,
  insertAsset,
  lockAsset,
  readAssetPage,
  updateAsset,
} from '../models/asset.model';

function assertWithinTerritory({ lat, lng }: Position, bounds: Bounds): void {
  const { south, north, west, east } = bounds;
  // Each coordinate is paired with a valid one, so that only an invalid one is named.
  const fields: FieldErrors = {};
  if (!isWithinBounds({ lat, lng: west }, bounds)) {
    fields.lat = `must be from ${south} to ${north}, received ${lat}`;
  }
  if (!isWithinBounds({ lat: south, lng }, bounds)) {
    fields.lng = `must be from ${west} to ${east}, received ${lng}`;
  }
  if (Object.keys(fields).length > 0) {
    throw ApiError.fromFields('outside_territory', fields);
  }
}

export function listAssets(
  { database }: Dependencies,
  actor: User,
  cursor: string | undefined,
): Promise<ListPage<Asset>> {
  return readAssetPage(database, actor, cursor);
}

export async function getAsset(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<Asset> {
  return requireRecord(await findVisibleAsset(database, actor, id));
}

export function createAsset(
  { database, config, clock }: Dependencies,
  actor: User,
  input: AssetInput,
): Promise<CreateResult<Asset>> {
  return runInTransaction(database, async transaction => {
    // Checked first because even an insert that conflicts advances the asset code sequence.
    const stored = await findAssetByAuthor(transaction, input.id, actor.id);
    if (stored) {
      return resolveRepeat(stored);
    }

    assertWithinTerritory(input, config.territory.bounds);
    const record = await insertAsset(transaction, {
      ...input,
      createdBy: actor.id,
      updatedAt: clock.now().toISOString(),
    });
    return record
      ? { record, isCreated: true }
      : resolveRepeat(await findAssetByAuthor(transaction, input.id, actor.id));
  });
}

export function editAsset(
  { database, config, clock }: Dependencies,
  id: string,
  patch: AssetPatch,
): Promise<Asset> {
  return runInTransaction(database, async transaction => {
    const asset = requireRecord(await lockAsset(transaction, id));
    const { lat, lng } = { ...asset, ...patch };
    // An asset that a change of TERRITORY_BOUNDS left outside stays editable.
    if (lat !== asset.lat || lng !== asset.lng) {
      assertWithinTerritory({ lat, lng }, config.territory.bounds);
    }
    return updateAsset(transaction, id, {
      ...patch,
      updatedAt: clock.now().toISOString(),
    });
  });
}
