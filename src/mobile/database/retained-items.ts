import { UNATTEMPTED_COLUMNS } from './queue';
import type { LocalDatabase } from './tables';

// A confirmed item is retained, because a restore from a backup can remove it from the server.

/** Overlays every retained item again, until a complete pull shows whether the server has it. */
export async function markItemsUnverified(
  database: LocalDatabase,
): Promise<void> {
  await database
    .updateTable('queue_items')
    .set({ status: 'confirmed', is_unverified: 1 })
    .where('status', 'in', ['confirmed', 'replicated'])
    .execute();
}

/** Requeues the unverified items that the complete replica lacks, and returns their count. */
export async function requeueLostItems(
  database: LocalDatabase,
): Promise<number> {
  const rows = await database
    .updateTable('queue_items')
    .set({ ...UNATTEMPTED_COLUMNS, is_unverified: 0 })
    .where('status', '=', 'confirmed')
    .where('is_unverified', '=', 1)
    .where('id', 'not in', database.selectFrom('assessments').select('id'))
    .where('id', 'not in', database.selectFrom('task_updates').select('id'))
    .where('id', 'not in', database.selectFrom('photos').select('id'))
    .returning('id')
    .execute();
  return rows.length;
}

/** Ends the overlay of `itemIds` and of the unverified items, and returns their count. */
export async function markItemsReplicated(
  database: LocalDatabase,
  itemIds: string[],
): Promise<number> {
  const rows = await database
    .updateTable('queue_items')
    .set({ status: 'replicated', is_unverified: 0 })
    .where('status', '=', 'confirmed')
    .where(eb => eb('id', 'in', itemIds).or('is_unverified', '=', 1))
    .returning('id')
    .execute();
  return rows.length;
}
