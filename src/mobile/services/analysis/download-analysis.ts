import { eventAnalysisSchema, type EventAnalysis } from '@standfast/domain';
import { storeAnalysis } from '../../database/analyses';
import type { SessionResources } from '../session/session-resources';

/** Also stores the result, for use offline. */
export async function downloadAnalysis(
  { apiClient, database }: SessionResources,
  eventId: string,
): Promise<EventAnalysis> {
  const analysis = await apiClient.requestJson(
    { url: `/events/${eventId}/analysis` },
    eventAnalysisSchema,
  );
  await storeAnalysis(database, analysis);
  return analysis;
}
