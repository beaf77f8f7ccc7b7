import { RATINGS, type Assessment, type Task } from '@standfast/domain';
import { sql } from 'kysely';
import type { LocalDatabase, PageRange } from './tables';
import { getTaskOverlay } from './task-overlay';
import { buildValueIndex } from './value-index';

/** The assessments that are neither reviewed nor voided, and have an action without a task. */
const PENDING_REVIEW_SELECT = sql`
  select * from (
    select id, asset_id, rating, captured_at, record,
      recommendation_count - (
        select count(source_action_index) from tasks
        where source_assessment_id = assessments.id
      ) as action_count
    from assessments
    where type = 'detailed' and voided_at is null and reviewed_at is null and recommendation_count > 0
  )
  where action_count > 0`;

export interface PendingReview extends Assessment {
  assetName: string;
  /** The tasks that were made from the assessment. */
  tasks: Task[];
  pendingActionCount: number;
}

/** Includes a red rating's urgent task, which has no `sourceActionIndex`. */
export async function listAssessmentTasks(
  database: LocalDatabase,
  assessmentIds: string[],
): Promise<Task[]> {
  const rows = await database
    .selectFrom('tasks')
    .select('record')
    .where('source_assessment_id', 'in', assessmentIds)
    .execute();
  const overlay = await getTaskOverlay(database);
  return rows
    .map(row => JSON.parse(row.record) as Task)
    .map(task => overlay[task.id] ?? task);
}

/** The most severe rating first, then the oldest. */
export async function listPendingReviews(
  database: LocalDatabase,
  { offset, limit }: PageRange,
): Promise<PendingReview[]> {
  const { rows } = await sql<{
    id: string;
    record: string;
    action_count: number;
    name: string | null;
  }>`
    select review.id, review.record, action_count,
      (select name from assets where assets.id = asset_id) as name
    from (${PENDING_REVIEW_SELECT}) as review
    order by ${buildValueIndex(sql`rating`, RATINGS)} desc, captured_at, review.id
    limit ${limit} offset ${offset}
  `.execute(database);
  const tasks = await listAssessmentTasks(
    database,
    rows.map(row => row.id),
  );
  return rows.map(row => ({
    ...(JSON.parse(row.record) as Assessment),
    assetName: row.name ?? '',
    tasks: tasks.filter(task => task.sourceAssessmentId === row.id),
    pendingActionCount: row.action_count,
  }));
}

export interface PendingReviewCounts {
  assessmentCount: number;
  actionCount: number;
}

export async function countPendingReviews(
  database: LocalDatabase,
): Promise<PendingReviewCounts> {
  const { rows } = await sql<PendingReviewCounts>`
    select count(*) as assessmentCount, coalesce(sum(action_count), 0) as actionCount
    from (${PENDING_REVIEW_SELECT})
  `.execute(database);
  return rows[0] ?? { assessmentCount: 0, actionCount: 0 };
}
