import {
  computeSafetyStatus,
  correctDeviceTimestamp,
  isCapturedAfterClosing,
  type Assessment,
  type AssessmentInput,
  type RequestTimes,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import type { Dependencies } from '../dependencies';
import {
  findAssessment,
  insertAssessment,
  listRatingEvidence,
} from '../models/assessment.model';
import { lockAsset, updateSafetyStatus } from '../models/asset.model';
import { lockEventForShare } from '../models/event.model';
import { resolveRepeat, type CreateResult } from './idempotency';
import { runWithNotifications } from './notification-delivery';
import { recordRedRating } from './red-rating.service';
import { composeTaskNotification } from './task-notification';
import { requireVisibleAssessment } from './visibility';

export async function getAssessment(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<Assessment> {
  return requireVisibleAssessment(actor, await findAssessment(database, id));
}

/**
 * Stores the assessment and recomputes its asset's safety status. An archived asset
 * or a position outside the territory is accepted, because field work is never refused
 * for a reason that the assessor cannot correct.
 */
export function createAssessment(
  dependencies: Dependencies,
  actor: User,
  { previousRatedAt, ...input }: AssessmentInput,
  requestTimes: RequestTimes,
): Promise<CreateResult<Assessment>> {
  const { timestamp: capturedAt, isUncertain } = correctDeviceTimestamp(
    input.capturedAt,
    requestTimes,
    previousRatedAt,
  );

  return runWithNotifications(
    dependencies,
    async (transaction, notifyUsers) => {
      const asset = requireRecord(
        await lockAsset(transaction, input.assetId),
        'assetId',
      );
      const event = requireRecord(
        await lockEventForShare(transaction, input.eventId),
        'eventId',
      );

      const record = await insertAssessment(transaction, {
        ...input,
        hazards: [...new Set(input.hazards)],
        elements: JSON.stringify(input.elements),
        assessorId: actor.id,
        capturedAt,
        deviceCapturedAt: input.capturedAt,
        isTimeUncertain: isUncertain,
        arrivedAfterClosing: event.closedAt !== null,
        syncedAt: requestTimes.receivedAt,
      });
      if (!record) {
        const stored = await findAssessment(transaction, input.id);
        return resolveRepeat(
          stored?.assessorId === actor.id ? stored : undefined,
        );
      }
      // Checked after the insert so that a repeat is never rejected; throwing rolls it back.
      if (isCapturedAfterClosing(capturedAt, event)) {
        throw ApiError.fromFields('event_closed', {
          eventId: `the event closed before capturedAt ${capturedAt}`,
        });
      }

      const evidence = await listRatingEvidence(transaction, input.assetId);
      await updateSafetyStatus(
        transaction,
        input.assetId,
        computeSafetyStatus(evidence),
        dependencies.clock.now().toISOString(),
      );
      if (record.rating === 'red' && asset.criticality === 'critical') {
        const task = await recordRedRating(
          dependencies,
          transaction,
          record,
          asset.name,
        );
        await notifyUsers(
          await composeTaskNotification(transaction, {
            kind: 'redRating',
            task,
          }),
        );
      }
      return { record, isCreated: true };
    },
  );
}
