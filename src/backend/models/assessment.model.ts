import type { Assessment, RatingEvidence } from '@standfast/domain';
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
      'capturedAt',
      'isTimeUncertain',
    ])
    .where('assetId', '=', assetId)
    .where('voidedAt', 'is', null)
    .execute();
}

/** Serialises the photo uploads of one assessment. */
export function lockAssessment(
  transaction: Transaction,
  id: string,
): Promise<Pick<Assessment, 'assessorId'> | undefined> {
  return transaction
    .selectFrom('assessments')
    .select('assessorId')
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
