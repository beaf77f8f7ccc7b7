import type { QueueEntry } from '../services/sync/queue-entries';
import { useEvent } from './account';

/** The record that a rejected assessment refers to and that a restore removed from the server. */
export function useMissingReference(
  entry: QueueEntry,
): 'asset' | 'event' | null {
  const isAssessment = entry.kind === 'assessment';
  const event = useEvent(isAssessment ? entry.payload.eventId : undefined);
  if (!isAssessment || entry.errorCode !== 'not_found') {
    return null;
  }
  if (entry.assetName === null) {
    return 'asset';
  }
  return event === null ? 'event' : null;
}
