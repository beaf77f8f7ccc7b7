import type { Assessment, RatingEvidence, Task } from '@standfast/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';

export const ASSESSMENT_COLUMNS = [
  'id',
  'changeSequence',
  'assetId',
  'eventId',
  'type',
  'assessorId',
  'rating',
  'damageLevel',
  'hazards',
  'restrictions',
  'knownWarnings',
  'note',
  'elements',
  'estCost',
  'recommendedActions',
  'lat',
  'lng',
  'accuracyMetres',
  'capturedAt',
  'deviceCapturedAt',
  'isTimeUncertain',
  'arrivedAfterClosing',
  'syncedAt',
  'reviewedAt',
  'voidedAt',
  'voidedBy',
  'voidReason',
] as const;

export function findAssessment(
  database: Database,
  id: string,
): Promise<Assessment | undefined> {
  return database
    .selectFrom('assessments')
    .select(ASSESSMENT_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function listRatingEvidence(
  database: Database,
  assetId: string,
): Promise<RatingEvidence[]> {
  return database
    .selectFrom('assessments')
    .select([
      'id',
      'rating',
      'hazards',
      'restrictions',
      'knownWarnings',
      'capturedAt',
      'isTimeUncertain',
    ])
    .where('assetId', '=', assetId)
    .where('voidedAt', 'is', null)
    .execute();
}

/** Serialises the photo uploads and the review of one assessment. */
export function lockAssessment(
  transaction: Transaction,
  id: string,
): Promise<Assessment | undefined> {
  return transaction
    .selectFrom('assessments')
    .select(ASSESSMENT_COLUMNS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertAssessment(
  database: Database,
  assessment: Insertable<Tables['assessments']>,
): Promise<Assessment | undefined> {
  return database
    .insertInto('assessments')
    .values(assessment)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(ASSESSMENT_COLUMNS)
    .executeTakeFirst();
}

/** The findings are immutable, so `changes` can only record a review or a void. */
export function updateAssessment(
  transaction: Transaction,
  id: string,
  changes:
    | Pick<Assessment, 'reviewedAt'>
    | Pick<Assessment, 'voidedAt' | 'voidedBy' | 'voidReason'>,
): Promise<Assessment> {
  return transaction
    .updateTable('assessments')
    .set(changes)
    .where('id', '=', id)
    .returning(ASSESSMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns the task that was made from a recommended action. */
export function findActionTask(
  database: Database,
  sourceAssessmentId: string,
  sourceActionIndex: number,
): Promise<Pick<Task, 'code'> | undefined> {
  return database
    .selectFrom('tasks')
    .select('code')
    .where(builder => builder.and({ sourceAssessmentId, sourceActionIndex }))
    .executeTakeFirst();
}
