import type { Assessment } from '@standfast/domain';
import { listPhotos, type PhotoEntry } from './photos';
import { listQueueItems } from './queue';
import { OVERLAID_STATUSES, type QueueItemStatus } from './queue-item';
import type { LocalDatabase } from './tables';

export interface AssessmentEntry extends Omit<
  Assessment,
  'changeSequence' | 'deviceCapturedAt' | 'syncedAt'
> {
  syncStatus: QueueItemStatus;
  photos: PhotoEntry[];
}

/**
 * An asset's assessments, newest first, with those still in the queue before the
 * rest. `userId` is the owner of the database, and so the author of queued items.
 */
export async function listAssetAssessments(
  database: LocalDatabase,
  assetId: string,
  userId: string,
): Promise<AssessmentEntry[]> {
  const items = await listQueueItems(database, {
    kinds: ['assessment'],
    statuses: OVERLAID_STATUSES,
    assetId,
  });
  const rows = await database
    .selectFrom('assessments')
    .select(['id', 'record'])
    .where('asset_id', '=', assetId)
    .orderBy('captured_at', 'desc')
    .execute();

  const queuedAssessments = items
    .filter(item => !rows.some(row => row.id === item.id))
    .reverse()
    .map(item => ({
      ...item.payload,
      assessorId: userId,
      isTimeUncertain: false,
      arrivedAfterClosing: false,
      reviewedAt: null,
      voidedAt: null,
      voidedBy: null,
      voidReason: null,
      syncStatus: item.status,
    }));
  const replicatedAssessments = rows.map(row => ({
    ...(JSON.parse(row.record) as Assessment),
    syncStatus: 'replicated' as const,
  }));
  const assessments = [...queuedAssessments, ...replicatedAssessments];

  const photos = await listPhotos(
    database,
    assessments.map(assessment => assessment.id),
  );
  return assessments.map(assessment => ({
    ...assessment,
    photos: photos.filter(photo => photo.ownerId === assessment.id),
  }));
}
