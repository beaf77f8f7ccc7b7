import type { Position, Timestamp } from '@standfast/domain';
import {
  deleteDraft,
  type AssessmentDraft,
} from '../../database/assessment-drafts';
import { insertQueueItems, listQueueItems } from '../../database/queue';
import type { NewQueueItem } from '../../database/queue-item';
import type { LocalDatabase } from '../../database/tables';
import type { UserSession } from '../session/user-session';
import { commitQueueChange } from '../sync/commit-queue-change';
import { createObservation } from './observation';
import { parseDraft } from './parse-draft';

/** Keeps this phone's assessments of one asset in order, even if its clock was set back. */
async function getCaptureTime(
  database: LocalDatabase,
  assetId: string,
  observedAt: Timestamp,
): Promise<Timestamp> {
  const items = await listQueueItems(database, {
    kinds: ['assessment'],
    statuses: ['pending', 'confirmed'],
    assetId,
  });
  const earliestTimesMs = items.map(
    item => Date.parse(item.payload.capturedAt) + 1,
  );
  return new Date(
    Math.max(Date.parse(observedAt), ...earliestTimesMs),
  ).toISOString();
}

function createPhotoItems(
  { id, assetId, photos }: AssessmentDraft,
  { lat, lng }: Position,
): NewQueueItem[] {
  return photos.map(photo => ({
    kind: 'photo',
    payload: {
      ...photo,
      ownerType: 'assessment',
      ownerId: id,
      lat,
      lng,
      element: photo.element ?? null,
      revision: null,
      taskUpdateId: null,
      authorContractorId: null,
    },
    assetId,
    dependencyIds: [id],
  }));
}

/** Replaces the draft with queue items for the assessment and its photos, in one transaction. */
export async function submitAssessment(
  session: UserSession,
  draft: AssessmentDraft,
): Promise<void> {
  const { id, assetId, eventId, type } = draft;
  const { data, error } = parseDraft(draft);
  if (error) {
    throw error;
  }
  const { position, ...findings } = data;
  const observation =
    draft.observation ?? (await createObservation(session, assetId));

  await commitQueueChange(session, async transaction => {
    const payload = {
      id,
      assetId,
      eventId,
      type,
      ...findings,
      ...position,
      ...observation,
      knownWarnings: draft.knownWarnings,
      restrictions: findings.rating === 'green' ? '' : findings.restrictions,
      capturedAt: await getCaptureTime(
        transaction,
        assetId,
        observation.capturedAt,
      ),
    };
    await insertQueueItems(transaction, [
      { kind: 'assessment', payload, assetId, dependencyIds: [] },
      ...createPhotoItems(draft, position),
    ]);
    await deleteDraft(transaction, id);
  });
}
