import type { Timestamp } from '@standfast/domain';
import { sql, type Selectable, type Updateable } from 'kysely';
import {
  UNSENT_STATUSES,
  type NewQueueItem,
  type QueuedWrite,
  type QueueItem,
  type QueueItemKind,
  type QueueItemStatus,
  type TaskReference,
} from './queue-item';
import type { LocalDatabase, Tables } from './tables';

export const UNATTEMPTED_COLUMNS = {
  status: 'pending',
  attempt_count: 0,
  last_attempt_at: null,
  error_code: null,
} as const;

function parseQueueItem(row: Selectable<Tables['queue_items']>): QueueItem {
  const payload: unknown = JSON.parse(row.payload);
  return {
    ...({ kind: row.kind, payload } as QueuedWrite),
    id: row.id,
    sequence: row.sequence,
    assetId: row.asset_id,
    task:
      row.task === null ? undefined : (JSON.parse(row.task) as TaskReference),
    dependencyIds: JSON.parse(row.dependency_ids) as string[],
    status: row.status,
    attemptCount: row.attempt_count,
    lastAttemptAt: row.last_attempt_at,
    errorCode: row.error_code,
  };
}

/** An item whose id is already queued is ignored. */
export async function insertQueueItems(
  database: LocalDatabase,
  items: NewQueueItem[],
): Promise<void> {
  await database
    .insertInto('queue_items')
    .values(
      items.map(item => ({
        id: item.payload.id,
        kind: item.kind,
        payload: JSON.stringify(item.payload),
        asset_id: item.assetId,
        task: item.task ? JSON.stringify(item.task) : null,
        dependency_ids: JSON.stringify(item.dependencyIds),
      })),
    )
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
}

interface QueueFilter<Kind> {
  kinds?: Kind[];
  statuses?: QueueItemStatus[];
  assetId?: string;
  taskId?: string;
  attemptedBefore?: Timestamp;
}

/** In the order in which they were queued. */
export async function listQueueItems<Kind extends QueueItemKind>(
  database: LocalDatabase,
  { kinds, statuses, assetId, taskId, attemptedBefore }: QueueFilter<Kind>,
): Promise<Extract<QueueItem, { kind: Kind }>[]> {
  let query = database
    .selectFrom('queue_items')
    .selectAll()
    .orderBy('sequence');
  if (kinds) {
    query = query.where('kind', 'in', kinds);
  }
  if (statuses) {
    query = query.where('status', 'in', statuses);
  }
  if (assetId) {
    query = query.where('asset_id', '=', assetId);
  }
  if (taskId) {
    query = query.where(sql`task ->> '$.id'`, '=', taskId);
  }
  if (attemptedBefore) {
    query = query.where('last_attempt_at', '<', attemptedBefore);
  }
  const rows = await query.execute();
  return rows.map(parseQueueItem) as Extract<QueueItem, { kind: Kind }>[];
}

/** Photos are sent apart from records, so that uploads never delay a rating. */
export type QueueChannel = 'records' | 'photos';

/**
 * The first pending item after `afterSequence` that has no unsent dependency. Assessments
 * of one asset also keep their order, but a failed one does not block the next.
 */
export async function findNextSendableItem(
  database: LocalDatabase,
  channel: QueueChannel,
  afterSequence: number,
): Promise<QueueItem | null> {
  const row = await database
    .selectFrom('queue_items as item')
    .selectAll()
    .where('status', '=', 'pending')
    .where('kind', channel === 'photos' ? '=' : '!=', 'photo')
    .where('sequence', '>', afterSequence)
    .where(
      sql<boolean>`not exists (
        select 1 from json_each(item.dependency_ids) as dependency_id
        join queue_items as dependency on dependency.id = dependency_id.value
        where dependency.status in (${sql.join(UNSENT_STATUSES)})
      )`,
    )
    .where(
      sql<boolean>`not (item.kind = 'assessment' and exists (
        select 1 from queue_items as earlier
        where earlier.asset_id = item.asset_id and earlier.sequence < item.sequence
          and earlier.kind = 'assessment' and earlier.status = 'pending'
      ))`,
    )
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  return row ? parseQueueItem(row) : null;
}

export async function hasSendableItem(
  database: LocalDatabase,
): Promise<boolean> {
  const item =
    (await findNextSendableItem(database, 'records', 0)) ??
    (await findNextSendableItem(database, 'photos', 0));
  return item !== null;
}

/** An item fails before its dependency is confirmed only when a restore removed that dependency. */
async function requeueFailedDependants(
  database: LocalDatabase,
  itemId: string,
): Promise<void> {
  await database
    .updateTable('queue_items')
    .set(UNATTEMPTED_COLUMNS)
    .where('status', '=', 'failed')
    .where(
      sql<boolean>`${itemId} in (select value from json_each(dependency_ids))`,
    )
    .execute();
}

export interface AttemptFailure {
  /** `pending` when the item is to be retried. */
  status: 'pending' | 'failed';
  errorCode: string;
}

async function recordAttempt(
  database: LocalDatabase,
  itemId: string,
  columns: Updateable<Tables['queue_items']>,
): Promise<void> {
  await database
    .updateTable('queue_items')
    .set(eb => ({ ...columns, attempt_count: eb('attempt_count', '+', 1) }))
    .where('id', '=', itemId)
    .execute();
}

export function recordFailure(
  database: LocalDatabase,
  itemId: string,
  { status, errorCode }: AttemptFailure,
  deviceTime: Date,
): Promise<void> {
  return recordAttempt(database, itemId, {
    status,
    error_code: errorCode,
    last_attempt_at: deviceTime.toISOString(),
  });
}

export async function recordConfirmation(
  database: LocalDatabase,
  itemId: string,
  serverTime: Date,
): Promise<void> {
  await requeueFailedDependants(database, itemId);
  await recordAttempt(database, itemId, {
    status: 'confirmed',
    error_code: null,
    is_unverified: 0,
    last_attempt_at: serverTime.toISOString(),
  });
}

/** Makes every pending item due now. */
export async function resetRetryDelays(database: LocalDatabase): Promise<void> {
  await database
    .updateTable('queue_items')
    .set(UNATTEMPTED_COLUMNS)
    .where('status', '=', 'pending')
    .where('attempt_count', '>', 0)
    .execute();
}

/** Gives an unsent item new content, and makes it pending and due now. */
export async function replaceQueuedWrite(
  database: LocalDatabase,
  { kind, payload }: QueuedWrite,
): Promise<void> {
  await database
    .updateTable('queue_items')
    .set({ ...UNATTEMPTED_COLUMNS, kind, payload: JSON.stringify(payload) })
    .where('id', '=', payload.id)
    .where('status', 'in', UNSENT_STATUSES)
    .execute();
}

export async function deleteQueueItems(
  database: LocalDatabase,
  itemIds: string[],
): Promise<void> {
  await database.deleteFrom('queue_items').where('id', 'in', itemIds).execute();
}
