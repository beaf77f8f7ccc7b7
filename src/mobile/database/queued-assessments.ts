import type { Assessment } from '@standfast/domain';
import { sql } from 'kysely';
import type { LocalDatabase } from './tables';

/** Sets `asset_id` on the queue items of an assessment and of its photos. */
export async function updateAssessmentAsset(
  database: LocalDatabase,
  { id, assetId }: Pick<Assessment, 'id' | 'assetId'>,
): Promise<void> {
  await database
    .updateTable('queue_items')
    .set({ asset_id: assetId })
    .where(sql<boolean>`${id} in (id, payload ->> '$.ownerId')`)
    .execute();
}

/**
 * Raises `previousRatedAt` of the asset's later queued assessments to the `capturedAt` that
 * the server gave this one, so that a clock change between sends cannot reverse their order.
 */
export async function advancePreviousRatedAt(
  database: LocalDatabase,
  { id, assetId, capturedAt }: Assessment,
): Promise<void> {
  await database
    .updateTable('queue_items')
    .set({
      payload: sql`json_set(payload, '$.previousRatedAt', ${capturedAt})`,
    })
    .where('asset_id', '=', assetId)
    .where('kind', '=', 'assessment')
    .where(
      'sequence',
      '>',
      database
        .selectFrom('queue_items')
        .select('sequence')
        .where('id', '=', id),
    )
    .where(sql`coalesce(payload ->> '$.previousRatedAt', '')`, '<', capturedAt)
    .execute();
}

/** The server marks a time as uncertain when it is over a year old. */
const UNTRUSTED_TIMESTAMP = new Date(0).toISOString();

export async function storeConfirmedCapturedAt(
  database: LocalDatabase,
  { id, capturedAt, isTimeUncertain }: Assessment,
): Promise<void> {
  const confirmedCapturedAt = isTimeUncertain
    ? UNTRUSTED_TIMESTAMP
    : capturedAt;
  await database
    .updateTable('queue_items')
    .set({
      payload: sql`json_set(payload, '$.confirmedCapturedAt', ${confirmedCapturedAt})`,
    })
    .where('id', '=', id)
    .execute();
}
