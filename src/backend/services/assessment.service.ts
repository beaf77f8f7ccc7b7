import {
  computeSafetyStatus,
  correctDeviceTimestamp,
  isCapturedAfterClosing,
  type Assessment,
  type AssessmentInput,
  type RequestTimes,
  type SafetyStatus,
  type Timestamp,
  type User,
  type VoidInput,
  type VoidResult,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import {
  findAssessment,
  insertAssessment,
  listRatingEvidence,
  lockAssessmentTarget,
  updateAssessment,
  type AssessmentTarget,
} from '../models/assessment.model';
import {
  findVisibleAsset,
  lockAsset,
  updateSafetyStatus,
} from '../models/asset.model';
import { findEvent } from '../models/event.model';
import { runWithNotifications } from '../notifications/notification-delivery';
import { requireGovernmentRecord } from '../security/authorization';
import { recordRedRating } from '../tasks/red-rating-task';

export async function getAssessment(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<Assessment> {
  return requireGovernmentRecord(actor, await findAssessment(database, id));
}

/** Locks the asset and the event. The 404 names the one that is missing. */
async function requireLockedTarget(
  transaction: Transaction,
  { assetId, eventId }: Pick<Assessment, 'assetId' | 'eventId'>,
): Promise<AssessmentTarget> {
  const target = await lockAssessmentTarget(transaction, assetId, eventId);
  if (!target) {
    requireRecord(await findEvent(transaction, eventId), 'eventId');
  }
  return requireRecord(target, 'assetId');
}

/** The caller holds the asset's lock. */
async function recomputeSafetyStatus(
  transaction: Transaction,
  assetId: string,
  now: Timestamp,
): Promise<SafetyStatus> {
  const status = computeSafetyStatus(
    await listRatingEvidence(transaction, assetId),
  );
  await updateSafetyStatus(transaction, assetId, status, now);
  return status;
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
      const target = await requireLockedTarget(transaction, input);
      const record = await insertAssessment(transaction, {
        ...input,
        hazards: [...new Set(input.hazards)],
        elements: JSON.stringify(input.elements),
        assessorId: actor.id,
        capturedAt,
        deviceCapturedAt: input.capturedAt,
        isTimeUncertain: isUncertain,
        arrivedAfterClosing: target.closedAt !== null,
        syncedAt: requestTimes.receivedAt,
      });
      if (!record) {
        const stored = await findAssessment(transaction, input.id);
        return resolveRepeat(
          stored?.assessorId === actor.id ? stored : undefined,
        );
      }
      // Checked after the insert so that a repeat is never rejected; throwing rolls it back.
      if (isCapturedAfterClosing(capturedAt, target)) {
        throw ApiError.fromFields('event_closed', {
          eventId: `the event closed before capturedAt ${capturedAt}`,
        });
      }

      const { latestRating } = await recomputeSafetyStatus(
        transaction,
        input.assetId,
        dependencies.clock.now().toISOString(),
      );
      if (record.rating === 'red' && target.criticality === 'critical') {
        await notifyUsers(
          await recordRedRating(dependencies, transaction, record, {
            name: target.name,
            latestRating,
          }),
        );
      }
      return { record, isCreated: true };
    },
  );
}

/** A repeat changes nothing, so the first author and reason are kept. */
export function voidAssessment(
  { database, clock }: Dependencies,
  actor: User,
  id: string,
  { reason }: VoidInput,
): Promise<VoidResult> {
  return runInTransaction(database, async transaction => {
    const { assetId } = requireRecord(await findAssessment(transaction, id));
    await lockAsset(transaction, assetId);
    // Read again: a parallel void may have committed before the lock was granted.
    let assessment = requireRecord(await findAssessment(transaction, id));

    if (assessment.voidedAt === null) {
      const now = clock.now().toISOString();
      assessment = await updateAssessment(transaction, id, {
        voidedAt: now,
        voidedBy: actor.id,
        voidReason: reason,
      });
      await recomputeSafetyStatus(transaction, assetId, now);
    }
    const asset = await findVisibleAsset(transaction, actor, assetId);
    return { assessment, asset: requireRecord(asset) };
  });
}
