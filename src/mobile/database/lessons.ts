import type { Lesson } from '@standfast/domain';
import type { LocalDatabase } from './tables';

/** Oldest first. Without `eventIds`, lists the lessons of every event. */
export async function listLessons(
  database: LocalDatabase,
  eventIds?: string[],
): Promise<Lesson[]> {
  const query = database.selectFrom('lessons').select('record');
  const rows = await (
    eventIds ? query.where('event_id', 'in', eventIds) : query
  )
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map(row => JSON.parse(row.record) as Lesson);
}
