import type { Assessment } from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import {
  buildAssessmentCondition,
  type AssessmentFilter,
} from './assessment-filter';
import { listPhotos, type PhotoEntry } from './photos';
import {
  OVERLAID_STATUSES,
  type AssessmentPayload,
  type QueueItemStatus,
} from './queue-item';
import type { LocalDatabase, PageRange } from './tables';

/** SQLite reads a negative limit as no limit. */
const ALL_ROWS: PageRange = { offset: 0, limit: -1 };

/** The fields that only the server sets, as they read while an assessment is queued. */
const SERVER_FIELD_DEFAULTS = {
  isTimeUncertain: false,
  arrivedAfterClosing: false,
  reviewedAt: null,
  voidedAt: null,
  voidedBy: null,
  voidReason: null,
};

export interface AssessmentEntry extends Omit<
  Assessment,
  'changeSequence' | 'deviceCapturedAt' | 'syncedAt'
> {
  syncStatus: QueueItemStatus;
  photos: PhotoEntry[];
}

export interface ListedAssessment extends AssessmentEntry {
  assetName: string;
}

export interface AssessmentQuery {
  filter: AssessmentFilter;
  /** The owner of the database, and so the author of queued assessments. */
  userId: string;
  /** Needed only with `filter.date`. */
  utcOffsetMinutes?: number;
}

/** Selects `columns` from the matching assessments of the replica and the queue. */
function buildAssessmentSelect(
  { filter, userId, utcOffsetMinutes = 0 }: AssessmentQuery,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    with assessment as (
      select
        id, asset_id, event_id, type, assessor_id, rating, captured_at, voided_at, record,
        'replicated' as sync_status, null as queue_sequence
      from assessments
      union all
      select
        id, asset_id, payload ->> '$.eventId', payload ->> '$.type', ${userId},
        payload ->> '$.rating', payload ->> '$.capturedAt', null, payload, status, sequence
      from queue_items
      where kind = 'assessment' and status in (${sql.join(OVERLAID_STATUSES)})
        and not exists (select 1 from assessments where assessments.id = queue_items.id)
    )
    select ${columns} from assessment
    where ${buildAssessmentCondition(filter, utcOffsetMinutes)}`;
}

/** Newest first, with those still in the queue before the rest. */
export async function listAssessments(
  database: LocalDatabase,
  query: AssessmentQuery,
  { offset, limit }: PageRange,
): Promise<ListedAssessment[]> {
  const columns = sql`
    id, record, assessor_id as assessorId, sync_status as syncStatus,
    coalesce((select name from assets where assets.id = asset_id), '') as assetName`;
  const { rows } = await sql<
    Pick<ListedAssessment, 'id' | 'assessorId' | 'syncStatus' | 'assetName'> & {
      record: string;
    }
  >`
    ${buildAssessmentSelect(query, columns)}
    order by queue_sequence desc, captured_at desc, id
    limit ${limit} offset ${offset}
  `.execute(database);

  const photos = await listPhotos(
    database,
    rows.map(row => row.id),
  );
  return rows.map(({ record, ...row }) => ({
    ...SERVER_FIELD_DEFAULTS,
    ...(JSON.parse(record) as Assessment | AssessmentPayload),
    ...row,
    photos: photos.filter(photo => photo.ownerId === row.id),
  }));
}

/** The asset's whole history, which includes its voided assessments. */
export function listAssetAssessments(
  database: LocalDatabase,
  assetId: string,
  userId: string,
): Promise<AssessmentEntry[]> {
  return listAssessments(database, { filter: { assetId }, userId }, ALL_ROWS);
}

export interface AssessmentCounts {
  /** Excludes the voided ones. */
  assessmentCount: number;
  voidedCount: number;
}

export async function countAssessments(
  database: LocalDatabase,
  query: AssessmentQuery,
): Promise<AssessmentCounts> {
  const columns = sql`count(*) - count(voided_at) as assessmentCount, count(voided_at) as voidedCount`;
  const { rows } =
    await sql<AssessmentCounts>`${buildAssessmentSelect(query, columns)}`.execute(
      database,
    );
  return rows[0] ?? { assessmentCount: 0, voidedCount: 0 };
}

export async function listAssessorIds(
  database: LocalDatabase,
  query: AssessmentQuery,
): Promise<string[]> {
  const { rows } = await sql<{ assessor_id: string }>`
    ${buildAssessmentSelect(query, sql`distinct assessor_id`)}
  `.execute(database);
  return rows.map(row => row.assessor_id);
}
