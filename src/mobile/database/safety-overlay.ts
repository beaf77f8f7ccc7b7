import { applyAssessment, type SafetyStatus } from '@standfast/domain';
import { listQueueItems } from './queue';
import { OVERLAID_STATUSES } from './queue-item';
import { getRecordsById } from './replica';
import type { LocalDatabase } from './tables';

/** By asset id, the safety status of each asset that has an assessment in the queue. */
export type SafetyOverlay = Partial<Record<string, SafetyStatus>>;

export async function getSafetyOverlay(
  database: LocalDatabase,
): Promise<SafetyOverlay> {
  const items = await listQueueItems(database, {
    kinds: ['assessment'],
    statuses: OVERLAID_STATUSES,
  });
  const assetsById = await getRecordsById(
    database,
    'assets',
    items.map(item => item.assetId),
  );
  // After a lost response, an item is still queued while its record is in the replica.
  const assessmentsById = await getRecordsById(
    database,
    'assessments',
    items.map(item => item.id),
  );

  const overlay: SafetyOverlay = {};
  for (const { id, assetId, payload, status } of items) {
    const asset = assetsById.get(assetId);
    const isRejected = status === 'failed';
    const isVoided = Boolean(assessmentsById.get(id)?.voidedAt);
    if (!asset || isVoided || (isRejected && payload.rating === 'green')) {
      continue;
    }
    // A rating that arrived after this assessment was saved may be the later one.
    // Only the server can order the two, so until it does the more severe applies.
    const hasConcurrentRating =
      asset.latestRating !== null &&
      asset.changeSequence !== payload.assetSequence;
    overlay[assetId] = applyAssessment(overlay[assetId] ?? asset, {
      ...payload,
      isTimeUncertain: isRejected || hasConcurrentRating,
    });
  }
  return overlay;
}
