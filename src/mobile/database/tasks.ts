import {
  OPEN_TASK_STATUSES,
  type CalendarDate,
  type Task,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildIndexHint, type TaskIndexName } from './index-hint';
import { findRecord } from './replica';
import type { LocalDatabase, PageRange } from './tables';
import { buildTaskCondition, type TaskFilter } from './task-filter';
import {
  buildClosedAt,
  buildOverdueCondition,
  buildPhaseIndex,
  buildTaskGroup,
  TASK_SORT_KEYS,
  type TaskGroup,
} from './task-order';
import { getTaskOverlay, type TaskOverlay } from './task-overlay';

export interface TaskQuery {
  filter: TaskFilter;
  today: CalendarDate;
}

interface TaskSelection {
  columns: RawBuilder<unknown>;
  /** The narrowest index that holds `columns`. */
  indexName: TaskIndexName;
  groupByClause?: RawBuilder<unknown>;
}

function buildTaskIndexHint(
  { assetId, searchText }: TaskFilter,
  indexName: TaskIndexName,
): RawBuilder<unknown> {
  if (assetId) {
    return buildIndexHint('tasks_asset');
  }
  // Only `tasks_list` holds `search_text`.
  return buildIndexHint(searchText ? 'tasks_list' : indexName);
}

/**
 * Selects from the matching tasks, with the queue overlaid. The overlaid tasks
 * are selected and grouped apart, so that the others are read in index order.
 */
function buildTaskSelect(
  overlay: TaskOverlay,
  { filter, today }: TaskQuery,
  { columns, indexName, groupByClause = sql`` }: TaskSelection,
): RawBuilder<unknown> {
  const overlaidTasks = sql`json_each(${JSON.stringify(overlay)}) cross join tasks on tasks.id = key`;
  const status = sql`value ->> '$.status'`;
  const condition = buildTaskCondition(filter, today);
  return sql`
    select ${columns} from tasks as task ${buildTaskIndexHint(filter, indexName)}
    where ${condition} and task.rowid not in (select tasks.rowid from ${overlaidTasks})
    ${groupByClause}
    union all
    select ${columns} from (
      select
        tasks.rowid as rowid, asset_id, event_id, code, priority, priority_index, due_date, search_text,
        ${status} as status,
        ${buildPhaseIndex(status)} as phase_index,
        ${buildClosedAt(status, sql`value ->> '$.statusChangedAt'`)} as closed_at,
        value ->> '$.contractorId' as contractor_id,
        value ->> '$.assigneeId' as assignee_id
      from ${overlaidTasks}
    ) as task
    where ${condition}
    ${groupByClause}`;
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

export async function listTasks(
  database: LocalDatabase,
  query: TaskQuery,
  { offset, limit }: PageRange,
): Promise<ListedTask[]> {
  const overlay = await getTaskOverlay(database);
  const select = buildTaskSelect(overlay, query, {
    columns: sql`
      task.rowid as task_rowid, phase_index, closed_at, due_date, priority_index, code,
      ${buildTaskGroup(query.today)} as task_group`,
    indexName: 'tasks_list',
  });
  const { rows } = await sql<{
    id: string;
    record: string;
    name: string | null;
    task_group: TaskGroup;
  }>`
    select page.*, tasks.id, tasks.record, assets.name
    from (${select} order by ${TASK_SORT_KEYS} limit ${limit} offset ${offset}) as page
    join tasks on tasks.rowid = task_rowid
    left join assets on assets.id = tasks.asset_id
    order by ${TASK_SORT_KEYS}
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
  const select = buildTaskSelect(overlay, query, {
    columns: sql`status, due_date, count(*) as row_count`,
    indexName: 'tasks_status',
    groupByClause: sql`group by status, due_date`,
  });
  const { rows } = await sql<{ task_group: TaskGroup; task_count: number }>`
    select ${buildTaskGroup(query.today)} as task_group, sum(row_count) as task_count
    from (${select}) as task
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
  const select = buildTaskSelect(overlay, query, {
    columns: sql`${sql.id(column)} as id, ${buildOverdueCondition(today)} as is_overdue`,
    indexName: 'tasks_status',
  });
  const { rows } = await sql<Workload & { id: string }>`
    select id, count(*) as openCount, sum(is_overdue) as overdueCount
    from (${select})
    where id is not null
    group by id
  `.execute(database);
  return Object.fromEntries(rows.map(({ id, ...workload }) => [id, workload]));
}
