import type {
  Asset,
  ListPage,
  Position,
  SafetyStatus,
  Timestamp,
} from '@standfast/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';

export type NewAsset = Insertable<Tables['assets']>;

export const ASSET_COLUMNS = [
  'id',
  'changeSequence',
  'code',
  'externalId',
  'name',
  'category',
  'criticality',
  'addressText',
  'lat',
  'lng',
  'latestRating',
  'ratedAt',
  'hazards',
  'restrictions',
  'archived',
  'updatedAt',
] as const;

export function findAsset(
  database: Database,
  id: string,
): Promise<Asset | undefined> {
  return database
    .selectFrom('assets')
    .select(ASSET_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findAssetByAuthor(
  database: Database,
  id: string,
  createdBy: string,
): Promise<Asset | undefined> {
  return database
    .selectFrom('assets')
    .select(ASSET_COLUMNS)
    .where(builder => builder.and({ id, createdBy }))
    .executeTakeFirst();
}

export function readAssetPage(
  database: Database,
  cursor: string | undefined,
): Promise<ListPage<Asset>> {
  return readListPage(
    database.selectFrom('assets').select(ASSET_COLUMNS),
    cursor,
  );
}

/** Serialises the writers of one asset. FOR UPDATE would also block foreign key checks. */
export function lockAsset(
  transaction: Transaction,
  id: string,
): Promise<Position | undefined> {
  return transaction
    .selectFrom('assets')
    .select(['lat', 'lng'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertAsset(
  database: Database,
  asset: NewAsset,
): Promise<Asset | undefined> {
  return database
    .insertInto('assets')
    .values(asset)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(ASSET_COLUMNS)
    .executeTakeFirst();
}

export function updateAsset(
  database: Database,
  id: string,
  changes: Updateable<Tables['assets']>,
): Promise<Asset> {
  return database
    .updateTable('assets')
    .set(changes)
    .where('id', '=', id)
    .returning(ASSET_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Unlike `updateAsset`, reads nothing back: it runs for every assessment. */
export async function updateSafetyStatus(
  transaction: Transaction,
  id: string,
  status: SafetyStatus,
  updatedAt: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('assets')
    .set({ ...status, updatedAt })
    .where('id', '=', id)
    .execute();
}
