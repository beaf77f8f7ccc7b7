import type { AssetFields, Rating, Timestamp } from '@standfast/domain';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../database/database';
import type { Transaction } from '../database/transaction';

export interface ImportedAsset extends AssetFields {
  id: string;
  externalId: string | null;
  registerName: string | null;
}

export interface StoredAsset extends ImportedAsset {
  code: string;
  latestRating: Rating | null;
  archived: boolean;
}

export type AssetChanges = Partial<Omit<ImportedAsset, 'id'>>;

/** The column definitions of `jsonb_to_recordset` for an `ImportedAsset`. */
const IMPORTED_COLUMNS = sql`(
  id uuid, name text, category text, criticality text, "addressText" text,
  lat float8, lng float8, "externalId" text, "registerName" text
)`;

/** Includes archived assets. The order is stable, so equally near assets match the same rows each time. */
export function listStoredAssets(database: Database): Promise<StoredAsset[]> {
  return database
    .selectFrom('assets')
    .select([
      'id',
      'code',
      'name',
      'category',
      'criticality',
      'addressText',
      'lat',
      'lng',
      'externalId',
      'registerName',
      'latestRating',
      'archived',
    ])
    .orderBy('code')
    .execute();
}

export async function listRegisterNames(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('assets')
    .select('registerName')
    .distinct()
    .where('registerName', 'is not', null)
    .$narrowType<{ registerName: NotNull }>()
    .orderBy('registerName')
    .execute();
  return rows.map(row => row.registerName);
}

export async function insertImportedAssets(
  transaction: Transaction,
  assets: ImportedAsset[],
  createdBy: string | null,
  updatedAt: Timestamp,
): Promise<void> {
  await sql`
    insert into assets (
      id, name, category, criticality, address_text,
      lat, lng, external_id, register_name, created_by, updated_at
    )
    select imported.*, ${createdBy}, ${updatedAt}
    from jsonb_to_recordset(${JSON.stringify(assets)}) as imported ${IMPORTED_COLUMNS}
  `.execute(transaction);
}

/** Writes only the fields that each update has, so a concurrent edit of other fields survives. */
export async function updateImportedAssets(
  transaction: Transaction,
  updates: (AssetChanges & { id: string })[],
  updatedAt: Timestamp,
): Promise<void> {
  const ids = updates.map(update => update.id);
  // Every writer locks assets in id order; UPDATE alone would lock in any order.
  // It needs this strength of lock because it changes the unique `change_sequence`.
  await transaction
    .selectFrom('assets')
    .select('id')
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate()
    .execute();
  await sql`
    update assets set
      name = coalesce(imported.name, assets.name),
      category = coalesce(imported.category, assets.category),
      criticality = coalesce(imported.criticality, assets.criticality),
      address_text = coalesce(imported."addressText", assets.address_text),
      lat = coalesce(imported.lat, assets.lat),
      lng = coalesce(imported.lng, assets.lng),
      external_id = coalesce(imported."externalId", assets.external_id),
      register_name = coalesce(imported."registerName", assets.register_name),
      updated_at = ${updatedAt}
    from jsonb_to_recordset(${JSON.stringify(updates)}) as imported ${IMPORTED_COLUMNS}
    where assets.id = imported.id
  `.execute(transaction);
}
