import type {
  Assessment,
  Asset,
  DisasterEvent,
  RatingEvidence,
  Task,
} from '@standfast/domain';
import { sql, type Insertable } from 'kysely';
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

export type AssessmentTarget = Pick<Asset, 'name' | 'criticality'> &
  Pick<DisasterEvent, 'closedAt'>;

/**
 * Locks the asset as `lockAsset` does, and prevents the event from closing or reopening.
 * Returns undefined when either is missing.
 */
export async function lockAssessmentTarget(
  transaction: Transaction,
  { assetId, eventId }: Pick<Assessment, 'assetId' | 'eventId'>,
): Promise<AssessmentTarget | undefined> {
  const { rows } = await sql<AssessmentTarget>`
    select assets.name, assets.criticality, events.closed_at from assets, events
    where assets.id = ${assetId} and events.id = ${eventId}
    for no key update of assets for share of events
  `.execute(transaction);
  return rows[0];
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
    .returningAll()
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
