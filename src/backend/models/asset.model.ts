import type {
  Asset,
  ListPage,
  Position,
  SafetyStatus,
  Timestamp,
} from '@standfast/domain';
import {
  sql,
  type Insertable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database } from '../database/database';
import { prepareQuery } from '../database/prepared-query';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';
import { matchVisibleAssets, type Reader } from './visibility';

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

export function selectVisibleAssets(
  database: Database,
  reader: Reader,
): SelectQueryBuilder<Tables, 'assets', Asset> {
  return database
    .selectFrom('assets')
    .select(ASSET_COLUMNS)
    .where(matchVisibleAssets(reader));
}

export function findVisibleAsset(
  database: Database,
  reader: Reader,
  id: string,
): Promise<Asset | undefined> {
  return selectVisibleAssets(database, reader)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function getAssetName(
  database: Database,
  id: string,
): Promise<string> {
  const { name } = await database
    .selectFrom('assets')
    .select('name')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return name;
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
  reader: Reader,
  cursor: string | undefined,
): Promise<ListPage<Asset>> {
  return readListPage(selectVisibleAssets(database, reader), cursor);
}

export type AssignableAsset = Pick<Asset, 'id' | 'name' | 'archived'>;

/** In id order, which prevents a deadlock between two requests that assign the same assets. */
export function listAssignableAssets(
  database: Database,
  ids: string[],
): Promise<AssignableAsset[]> {
  return database
    .selectFrom('assets')
    .select(['id', 'name', 'archived'])
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
}

/** Serialises the writers of one asset. Foreign key checks proceed until the row is updated. */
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

const updateSafetyColumns = prepareQuery<unknown[]>(
  'updateSafetyStatus',
  sql`
    update assets
    set latest_rating = $2, rated_at = $3, hazards = $4, restrictions = $5, updated_at = $6
    where id = $1`,
);

export async function updateSafetyStatus(
  transaction: Transaction,
  id: string,
  { latestRating, ratedAt, hazards, restrictions }: SafetyStatus,
  updatedAt: Timestamp,
): Promise<void> {
  await updateSafetyColumns(
    transaction,
    id,
    latestRating,
    ratedAt,
    hazards,
    restrictions,
    updatedAt,
  );
}
