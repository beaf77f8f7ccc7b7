import {
  OPEN_TASK_STATUSES,
  TASK_PRIORITIES,
  type CalendarDate,
  type Task,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { findRecord } from './replica';
import type { LocalDatabase, PageRange } from './tables';
import {
  buildTaskCondition,
  buildTaskGroup,
  TASK_GROUPS,
  type TaskFilter,
  type TaskGroup,
} from './task-filter';
import { getTaskOverlay, type TaskOverlay } from './task-overlay';

export interface TaskQuery {
  filter: TaskFilter;
  today: CalendarDate;
}

/** Selects `columns` and `task_group` from the matching tasks, with the queue overlaid. */
function buildTaskSelect(
  overlay: TaskOverlay,
  { filter, today }: TaskQuery,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    with overlay as materialized (
      select cast(key as text) as task_id, value from json_each(${JSON.stringify(overlay)})
    ), task as (
      select
        id, asset_id, event_id, code, priority, due_date, search_text, record,
        iif(task_id is null, status, value ->> '$.status') as status,
        iif(task_id is null, status_changed_at, value ->> '$.statusChangedAt') as status_changed_at,
        iif(task_id is null, contractor_id, value ->> '$.contractorId') as contractor_id,
        iif(task_id is null, assignee_id, value ->> '$.assigneeId') as assignee_id
      from tasks left join overlay on task_id = id
    )
    select ${columns}, ${buildTaskGroup(today)} as task_group
    from task left join assets on assets.id = task.asset_id
    where ${buildTaskCondition(filter, today)}`;
}

/** The index of `column`'s value in `values`, for sorting. */
export function buildValueIndex(
  column: RawBuilder<unknown>,
  values: readonly string[],
): RawBuilder<number> {
  const cases = values.map(
    (value, index) => sql`when ${value} then ${sql.lit(index)}`,
  );
  return sql`case ${column} ${sql.join(cases, sql` `)} end`;
}

export async function findTask(
  database: LocalDatabase,
  taskId: string,
): Promise<Task | null> {
  const overlay = await getTaskOverlay(database);
  return overlay[taskId] ?? findRecord(database, 'tasks', taskId);
}

export interface ListedTask extends Task {
  assetName: string;
  group: TaskGroup;
}

/** By group. Closed tasks are then most recent first; others are by due date and priority. */
export async function listTasks(
  database: LocalDatabase,
  query: TaskQuery,
  { offset, limit }: PageRange,
): Promise<ListedTask[]> {
  const overlay = await getTaskOverlay(database);
  const { rows } = await sql<{
    id: string;
    record: string;
    name: string | null;
    task_group: TaskGroup;
  }>`
    ${buildTaskSelect(overlay, query, sql`task.id, task.record, assets.name`)}
    order by
      ${buildValueIndex(sql`task_group`, TASK_GROUPS)},
      iif(task_group = 'closed', task.status_changed_at, null) desc,
      task.due_date,
      ${buildValueIndex(sql`task.priority`, TASK_PRIORITIES)},
      task.code
    limit ${limit} offset ${offset}
  `.execute(database);
  return rows.map(row => ({
    ...(overlay[row.id] ?? (JSON.parse(row.record) as Task)),
    assetName: row.name ?? '',
    group: row.task_group,
  }));
}

export type TaskGroupCounts = Partial<Record<TaskGroup, number>>;

export async function countTasksByGroup(
  database: LocalDatabase,
  query: TaskQuery,
): Promise<TaskGroupCounts> {
  const overlay = await getTaskOverlay(database);
  const { rows } = await sql<{ task_group: TaskGroup; task_count: number }>`
    ${buildTaskSelect(overlay, query, sql`count(*) as task_count`)}
    group by task_group
  `.execute(database);
  return Object.fromEntries(rows.map(row => [row.task_group, row.task_count]));
}

export async function countTasks(
  database: LocalDatabase,
  query: TaskQuery,
): Promise<number> {
  const counts = await countTasksByGroup(database, query);
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export interface Workload {
  openCount: number;
  overdueCount: number;
}

/** By the id in `column`. An id with no open task has no entry. */
export type Workloads = Partial<Record<string, Workload>>;

export async function getWorkloads(
  database: LocalDatabase,
  column: 'contractor_id' | 'assignee_id' | 'asset_id',
  today: CalendarDate,
): Promise<Workloads> {
  const overlay = await getTaskOverlay(database);
  const query = { filter: { statuses: OPEN_TASK_STATUSES }, today };
  const { rows } = await sql<Workload & { id: string }>`
    select id, count(*) as openCount, sum(task_group = 'overdue') as overdueCount
    from (${buildTaskSelect(overlay, query, sql`${sql.ref(`task.${column}`)} as id`)})
    where id is not null
    group by id
  `.execute(database);
  return Object.fromEntries(rows.map(({ id, ...workload }) => [id, workload]));
}
