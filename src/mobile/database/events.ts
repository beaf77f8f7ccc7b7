import type { DisasterEvent } from '@standfast/domain';
import type { LocalDatabase } from './tables';

/** Active events first, then by descending start date. */
export async function listEvents(
  database: LocalDatabase,
): Promise<DisasterEvent[]> {
  const rows = await database
    .selectFrom('events')
    .select('record')
    .orderBy(eb => eb('status', '=', 'active'), 'desc')
    .orderBy('start_date', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(row => JSON.parse(row.record) as DisasterEvent);
}
