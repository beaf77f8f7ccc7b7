import type { Assessment } from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import {
  buildAssessmentCondition,
  type AssessmentFilter,
} from './assessment-filter';
import { buildIndexHint } from './index-hint';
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

/** Selects `columns` from the replica's matching assessments. */
function buildReplicaSelect(
  { filter, utcOffsetMinutes = 0 }: AssessmentQuery,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const indexName = filter.assetId ? 'assessments_asset' : 'assessments_list';
  return sql`
    select ${columns} from (
      select *, 'replicated' as sync_status, null as queue_sequence
      from assessments ${buildIndexHint(indexName)}
    ) as assessment
    where ${buildAssessmentCondition(filter, utcOffsetMinutes)}`;
}

/** Selects `columns` from the matching assessments that are only in the queue. */
function buildQueueSelect(
  { filter, userId, utcOffsetMinutes = 0 }: AssessmentQuery,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    select ${columns} from (
      select
        id, asset_id, ${userId} as assessor_id, null as voided_at,
        payload ->> '$.eventId' as event_id, payload ->> '$.type' as type,
        payload ->> '$.rating' as rating, payload ->> '$.capturedAt' as captured_at,
        payload as record, status as sync_status, sequence as queue_sequence
      from queue_items
      where kind = 'assessment' and status in (${sql.join(OVERLAID_STATUSES)})
        and not exists (select 1 from assessments where assessments.id = queue_items.id)
    ) as assessment
    where ${buildAssessmentCondition(filter, utcOffsetMinutes)}`;
}

function buildAssessmentSelect(
  query: AssessmentQuery,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`${buildReplicaSelect(query, columns)} union all ${buildQueueSelect(query, columns)}`;
}

/** Newest first, with those still in the queue before the rest. */
export async function listAssessments(
  database: LocalDatabase,
  query: AssessmentQuery,
  { offset, limit }: PageRange,
): Promise<ListedAssessment[]> {
  const columns = sql`id, asset_id, assessor_id, captured_at, record, sync_status, queue_sequence`;
  const { rows } = await sql<
    Pick<ListedAssessment, 'id' | 'assessorId' | 'syncStatus' | 'assetName'> & {
      record: string;
    }
  >`
    with newest as (
      ${buildReplicaSelect(query, columns)}
      order by captured_at desc, id limit ${offset + limit}
    )
    select
      id, record, assessor_id as assessorId, sync_status as syncStatus,
      coalesce((select name from assets where assets.id = asset_id), '') as assetName
    from (select * from newest union all ${buildQueueSelect(query, columns)})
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
  const { rows } = await sql<AssessmentCounts>`
    select sum(row_count - voided_count) as assessmentCount, sum(voided_count) as voidedCount
    from (${buildAssessmentSelect(query, sql`count(*) as row_count, count(voided_at) as voided_count`)})
  `.execute(database);
  return rows[0] ?? { assessmentCount: 0, voidedCount: 0 };
}

export async function listAssessorIds(
  database: LocalDatabase,
  query: AssessmentQuery,
): Promise<string[]> {
  const { rows } = await sql<{ assessor_id: string }>`
    select distinct assessor_id from (${buildAssessmentSelect(query, sql`assessor_id`)})
  `.execute(database);
  return rows.map(row => row.assessor_id);
}
