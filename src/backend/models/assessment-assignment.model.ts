import type { AssessmentAssignment } from '@standfast/domain';
import type { Database } from '../database/database';
import type { Transaction } from '../database/transaction';

export const ASSIGNMENT_COLUMNS = [
  'id',
  'changeSequence',
  'eventId',
  'assetId',
  'assessorId',
  'assignedBy',
  'assignedAt',
] as const;

export function listAssignments(
  database: Database,
  eventId: string,
  assetIds: string[],
): Promise<AssessmentAssignment[]> {
  return database
    .selectFrom('assessmentAssignments')
    .select(ASSIGNMENT_COLUMNS)
    .where('eventId', '=', eventId)
    .where('assetId', 'in', assetIds)
    .orderBy('assetId')
    .execute();
}

export function upsertAssignments(
  transaction: Transaction,
  assignments: Omit<AssessmentAssignment, 'id' | 'changeSequence'>[],
): Promise<AssessmentAssignment[]> {
  return transaction
    .insertInto('assessmentAssignments')
    .values(assignments)
    .onConflict(conflict =>
      conflict.columns(['eventId', 'assetId']).doUpdateSet(builder => ({
        assessorId: builder.ref('excluded.assessorId'),
        assignedBy: builder.ref('excluded.assignedBy'),
        assignedAt: builder.ref('excluded.assignedAt'),
      })),
    )
    .returning(ASSIGNMENT_COLUMNS)
    .execute();
}

/** Returns false when the id exists. A parallel repeat waits here for the first request. */
export async function insertAssignmentRequest(
  transaction: Transaction,
  request: { id: string; createdBy: string },
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('assignmentRequests')
    .values(request)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export function findAssignmentRequest(
  database: Database,
  request: { id: string; createdBy: string },
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('assignmentRequests')
    .select('id')
    .where(builder => builder.and(request))
    .executeTakeFirst();
}
