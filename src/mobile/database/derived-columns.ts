import { OPEN_TASK_STATUSES, TASK_PRIORITIES } from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildIndexHint } from './index-hint';
import { buildSearchText } from './search-terms';
import type {
  DerivedAssetColumns,
  DerivedAssignmentColumns,
  DerivedTaskColumns,
  LocalDatabase,
  Tables,
} from './tables';
import { buildClosedAt, buildPhaseIndex } from './task-order';
import { buildValueIndex } from './value-index';

// Lists and counts filter thousands of rows by these columns, where a subquery for
// each row is too slow. They reflect the replica only, without the queue.

type ColumnValues<Columns> = Record<keyof Columns, RawBuilder<unknown>>;

const IS_OPEN = sql`status in (${sql.join(OPEN_TASK_STATUSES)})`;
const FROM_ASSET_TASKS = sql`from tasks ${buildIndexHint('tasks_asset')} where asset_id = assets.id`;

const ASSET_VALUES: ColumnValues<DerivedAssetColumns> = {
  work_event_ids: sql`(
    select json_group_array(event_id) from (
      select event_id from tasks where asset_id = assets.id and event_id is not null
      union select event_id from assessments where asset_id = assets.id and voided_at is null
      union select event_id from assessment_assignments
        where asset_id = assets.id and assessor_id is not null
    )
  )`,
  has_open_repair: sql`exists (
    select 1 ${FROM_ASSET_TASKS} and schedule_id is null and ${IS_OPEN}
  )`,
  has_open_event_task: sql`exists (
    select 1 ${FROM_ASSET_TASKS} and event_id is not null and ${IS_OPEN}
  )`,
  repair_verified_at: sql`(
    select max(status_changed_at) ${FROM_ASSET_TASKS} and schedule_id is null and status = 'verified'
  )`,
};

const ASSIGNMENT_VALUES: ColumnValues<DerivedAssignmentColumns> = {
  is_assessed: sql`exists (
    select 1 from assessments
    where asset_id = assessment_assignments.asset_id and event_id = assessment_assignments.event_id
      and voided_at is null and captured_at > assessment_assignments.assigned_at
  )`,
};

const TASK_VALUES: ColumnValues<DerivedTaskColumns> = {
  search_text: buildSearchText([
    sql`record ->> '$.title'`,
    sql`code`,
    sql`(select assets.search_text from assets where assets.id = tasks.asset_id)`,
  ]),
  phase_index: buildPhaseIndex(sql`status`),
  closed_at: buildClosedAt(sql`status`, sql`status_changed_at`),
  priority_index: buildValueIndex(sql`priority`, TASK_PRIORITIES),
};

/** Writes only the rows in which a value changes. */
function buildUpdate(
  tableName: keyof Tables,
  values: Record<string, RawBuilder<unknown>>,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const columns = sql.join(Object.keys(values).map(name => sql.id(name)));
  const expressions = sql.join(Object.values(values));
  return sql`
    update ${sql.table(tableName)} set (${columns}) = (${expressions})
    where ${condition} and (${columns}) is not (${expressions})`;
}

/** Must follow each change to these assets or to their assessments, assignments or tasks. */
export async function updateDerivedColumns(
  transaction: LocalDatabase,
  assetIds: string[],
): Promise<void> {
  const ids = sql`(select value from json_each(${JSON.stringify(assetIds)}))`;
  const updates = [
    buildUpdate('assets', ASSET_VALUES, sql`id in ${ids}`),
    buildUpdate(
      'assessment_assignments',
      ASSIGNMENT_VALUES,
      sql`asset_id in ${ids}`,
    ),
    buildUpdate('tasks', TASK_VALUES, sql`asset_id in ${ids}`),
  ];
  for (const update of updates) {
    await update.execute(transaction);
  }
}
