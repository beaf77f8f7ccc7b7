import {
  hasPermission,
  type AssignmentInput,
  type AssignmentResult,
  type DisasterEvent,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { requireOwnRecord, type CreateResult } from '../idempotency';
import {
  findAssignmentRequest,
  insertAssignmentRequest,
  listAssignments,
  upsertAssignments,
} from '../models/assessment-assignment.model';
import {
  listAssignableAssets,
  type AssignableAsset,
} from '../models/asset.model';
import { findEvent } from '../models/event.model';
import { lockUserForShare } from '../models/user.model';
import {
  runWithNotifications,
  type OutgoingNotification,
} from '../notifications/notification-delivery';

async function requireActiveEvent(
  transaction: Transaction,
  eventId: string,
): Promise<DisasterEvent> {
  const event = requireRecord(await findEvent(transaction, eventId), 'eventId');
  if (event.status !== 'active') {
    throw ApiError.fromFields('event_not_active', {
      eventId: `must be an active event, received one with status ${event.status}`,
    });
  }
  return event;
}

async function assertActiveAssessor(
  transaction: Transaction,
  assessorId: string,
): Promise<void> {
  const user = await lockUserForShare(transaction, assessorId);
  if (!user?.active || !hasPermission(user.role, 'createAssessments')) {
    throw ApiError.fromFields('invalid_assessor', {
      assessorId: 'must be an active assessor or coordinator',
    });
  }
}

async function requireAssets(
  transaction: Transaction,
  assetIds: string[],
): Promise<AssignableAsset[]> {
  const assets = await listAssignableAssets(transaction, assetIds);
  const missingCount = new Set(assetIds).size - assets.length;
  if (missingCount > 0) {
    throw ApiError.fromFields('not_found', {
      assetIds: `${missingCount} of the assets not found`,
    });
  }
  const archivedAsset = assets.find(asset => asset.archived);
  if (archivedAsset) {
    throw ApiError.fromFields('asset_archived', {
      assetIds: `asset ${archivedAsset.id} is archived`,
    });
  }
  return assets;
}

function composeAssignmentNotification(
  assessorId: string,
  actor: User,
  event: DisasterEvent,
  assets: AssignableAsset[],
): OutgoingNotification {
  const subject =
    assets.length === 1 ? assets[0]?.name : `${assets.length} assets`;
  return {
    kind: 'assignAssets',
    userIds: [assessorId],
    title: `${subject} to assess`,
    body: `Assigned to you by ${actor.displayName} for ${event.name}.`,
    taskId: null,
    contractorId: null,
  };
}

/** Assigning an asset again asks for a new assessment, also from the same assessor. */
export function assignAssets(
  dependencies: Dependencies,
  actor: User,
  { id, eventId, assessorId, assetIds }: AssignmentInput,
): Promise<CreateResult<AssignmentResult>> {
  return runWithNotifications(
    dependencies,
    async (transaction, notifyUsers) => {
      const request = { id, createdBy: actor.id };
      if (!(await insertAssignmentRequest(transaction, request))) {
        requireOwnRecord(await findAssignmentRequest(transaction, request));
        const assessmentAssignments = await listAssignments(
          transaction,
          eventId,
          assetIds,
        );
        return { record: { assessmentAssignments }, isCreated: false };
      }

      const event = await requireActiveEvent(transaction, eventId);
      const assets = await requireAssets(transaction, assetIds);
      if (assessorId !== null) {
        await assertActiveAssessor(transaction, assessorId);
      }
      const assignedAt = dependencies.clock.now().toISOString();
      const assessmentAssignments = await upsertAssignments(
        transaction,
        assets.map(asset => ({
          eventId,
          assetId: asset.id,
          assessorId,
          assignedBy: actor.id,
          assignedAt,
        })),
      );
      if (assessorId !== null && assessorId !== actor.id) {
        await notifyUsers(
          composeAssignmentNotification(assessorId, actor, event, assets),
        );
      }
      return { record: { assessmentAssignments }, isCreated: true };
    },
  );
}
