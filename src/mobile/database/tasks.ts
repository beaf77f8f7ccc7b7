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
import { buildValueIndex } from './value-index';

export interface TaskQuery {
  filter: TaskFilter;
  today: CalendarDate;
}

/**
 * Selects `columns` from the matching tasks, with the queue overlaid. The overlaid
 * tasks are selected apart, so that the condition on the others can use an index.
 */
function buildTaskSelect(
  overlay: TaskOverlay,
  { filter, today }: TaskQuery,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const overlayRows = sql`json_each(${JSON.stringify(overlay)})`;
  const condition = buildTaskCondition(filter, today);
  return sql`
    select ${columns} from tasks as task
    where ${condition} and task.id not in (select key from ${overlayRows})
    union all
    select ${columns} from (
      select
        tasks.id, asset_id, event_id, code, priority, due_date, search_text,
        value ->> '$.status' as status,
        value ->> '$.statusChangedAt' as status_changed_at,
        value ->> '$.contractorId' as contractor_id,
        value ->> '$.assigneeId' as assignee_id
      from ${overlayRows} cross join tasks on tasks.id = key
    ) as task
    where ${condition}`;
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
  const columns = sql`
    task.id, task.status_changed_at, task.due_date, task.priority, task.code,
    ${buildTaskGroup(query.today)} as task_group`;
  const sortKeys = sql`
    ${buildValueIndex(sql`task_group`, TASK_GROUPS)},
    iif(task_group = 'closed', task.status_changed_at, null) desc,
    task.due_date,
    ${buildValueIndex(sql`task.priority`, TASK_PRIORITIES)},
    task.code`;
  const { rows } = await sql<{
    id: string;
    record: string;
    name: string | null;
    task_group: TaskGroup;
  }>`
    with page as (
      select * from (${buildTaskSelect(overlay, query, columns)}) as task
      order by ${sortKeys}
      limit ${limit} offset ${offset}
    )
    select task.id, task_group, tasks.record, assets.name
    from page as task
    join tasks on tasks.id = task.id
    left join assets on assets.id = tasks.asset_id
    order by ${sortKeys}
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
    select task_group, count(*) as task_count
    from (${buildTaskSelect(overlay, query, sql`${buildTaskGroup(query.today)} as task_group`)})
    group by task_group
  `.execute(database);
  return Object.fromEntries(rows.map(row => [row.task_group, row.task_count]));
}

export async function countTasks(
  database: LocalDatabase,
  query: TaskQuery,
): Promise<number> {
  const overlay = await getTaskOverlay(database);
  const { rows } = await sql<{ task_count: number }>`
    select count(*) as task_count from (${buildTaskSelect(overlay, query, sql`1`)})
  `.execute(database);
  return rows[0]?.task_count ?? 0;
}

/** By asset id. An asset with no open task has no entry. */
export async function countOpenTasksByAsset(
  database: LocalDatabase,
  assetIds: string[],
): Promise<Map<string, number>> {
  const overlay = await getTaskOverlay(database);
  const { rows } = await sql<Pick<Task, 'id' | 'assetId' | 'status'>>`
    select id, asset_id as assetId, status from tasks
    where asset_id in (select value from json_each(${JSON.stringify(assetIds)}))
  `.execute(database);

  const counts = new Map<string, number>();
  for (const { id, assetId, status } of rows) {
    if (OPEN_TASK_STATUSES.includes(overlay[id]?.status ?? status)) {
      counts.set(assetId, (counts.get(assetId) ?? 0) + 1);
    }
  }
  return counts;
}

export interface Workload {
  openCount: number;
  overdueCount: number;
}

/** By the id in `column`. An id with no open task has no entry. */
export type Workloads = Partial<Record<string, Workload>>;

export async function getWorkloads(
  database: LocalDatabase,
  column: 'contractor_id' | 'assignee_id',
  today: CalendarDate,
): Promise<Workloads> {
  const overlay = await getTaskOverlay(database);
  const query = { filter: { statuses: OPEN_TASK_STATUSES }, today };
  const columns = sql`${sql.ref(`task.${column}`)} as id, ${buildTaskGroup(today)} as task_group`;
  const { rows } = await sql<Workload & { id: string }>`
    select id, count(*) as openCount, sum(task_group = 'overdue') as overdueCount
    from (${buildTaskSelect(overlay, query, columns)})
    where id is not null
    group by id
  `.execute(database);
  return Object.fromEntries(rows.map(({ id, ...workload }) => [id, workload]));
}
