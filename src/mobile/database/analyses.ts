import { eventAnalysisSchema, type EventAnalysis } from '@standfast/domain';
import type { LocalDatabase } from './tables';

export async function storeAnalysis(
  database: LocalDatabase,
  analysis: EventAnalysis,
): Promise<void> {
  await database
    .replaceInto('analyses')
    .values({ event_id: analysis.eventId, content: JSON.stringify(analysis) })
    .execute();
}

/** Also returns null for content that an earlier build stored in another format. */
export async function findAnalysis(
  database: LocalDatabase,
  eventId: string,
): Promise<EventAnalysis | null> {
  const row = await database
    .selectFrom('analyses')
    .select('content')
    .where('event_id', '=', eventId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  return eventAnalysisSchema.safeParse(JSON.parse(row.content)).data ?? null;
}
