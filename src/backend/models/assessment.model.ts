import type {
  Assessment,
  Asset,
  DisasterEvent,
  RatingEvidence,
} from '@standfast/domain';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database';
import {
  prepareInsert,
  prepareQuery,
  prepareRowQuery,
  selectRecord,
} from '../database/prepared-query';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';

const INSERTED_COLUMNS = [
  'id',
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
] as const;

export const ASSESSMENT_COLUMNS = [
  ...INSERTED_COLUMNS,
  'changeSequence',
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

const EVIDENCE_COLUMNS = [
  'id',
  'rating',
  'hazards',
  'restrictions',
  'knownWarnings',
  'capturedAt',
  'isTimeUncertain',
];

export const listRatingEvidence = prepareQuery<
  [assetId: string],
  RatingEvidence
>(
  'listRatingEvidence',
  sql`
    select ${selectRecord(EVIDENCE_COLUMNS)} from assessments
    where asset_id = $1 and voided_at is null`,
);

export type AssessmentTarget = Pick<Asset, 'name' | 'criticality'> &
  Pick<DisasterEvent, 'closedAt'>;

/**
 * Locks the asset as `lockAsset` does, and prevents the event from closing or reopening.
 * Returns undefined when either is missing.
 */
export const lockAssessmentTarget = prepareRowQuery<
  [assetId: string, eventId: string],
  AssessmentTarget
>(
  'lockAssessmentTarget',
  sql`
    select ${selectRecord(['name', 'criticality', 'closedAt'])} from (
      select assets.name, assets.criticality, events.closed_at from assets, events
      where assets.id = $1 and events.id = $2
      for no key update of assets for share of events
    ) as target`,
);

/** Serialises the photo uploads and the review of one assessment. */
export const lockAssessment = prepareRowQuery<[id: string], Assessment>(
  'lockAssessment',
  sql`select ${selectRecord(ASSESSMENT_COLUMNS)} from assessments where id = $1 for no key update`,
);

export const insertAssessment = prepareInsert<
  Insertable<Tables['assessments']>,
  Assessment
>('assessments', INSERTED_COLUMNS, ASSESSMENT_COLUMNS);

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
