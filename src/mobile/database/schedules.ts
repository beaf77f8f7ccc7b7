import {
  isTaskOpen,
  OPEN_TASK_STATUSES,
  type Asset,
  type MaintenanceSchedule,
  type Task,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildSearchConditions } from './search-terms';
import type { LocalDatabase, PageRange } from './tables';
import { getTaskOverlay, type TaskOverlay } from './task-overlay';

/** An omitted field matches every schedule. */
export interface ScheduleFilter {
  searchText?: string;
  assetId?: string;
  active?: boolean;
}

export interface ListedSchedule extends MaintenanceSchedule {
  asset: Pick<Asset, 'name' | 'category' | 'archived'>;
  /** With the queue overlaid. */
  openTask: Task | null;
}

function buildFromClause({
  searchText,
  assetId,
  active,
}: ScheduleFilter): RawBuilder<unknown> {
  const conditions = [
    sql`true`,
    ...buildSearchConditions(
      sql`schedule.search_text || ' ' || assets.search_text`,
      searchText,
    ),
    assetId && sql`schedule.asset_id = ${assetId}`,
    active !== undefined && sql`schedule.active = ${Number(active)}`,
  ];
  return sql`
    from maintenance_schedules as schedule
    join assets on assets.id = schedule.asset_id
    where ${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

function parseOpenTask(record: string, overlay: TaskOverlay): Task | null {
  const replicatedTask = JSON.parse(record) as Task;
  const task = overlay[replicatedTask.id] ?? replicatedTask;
  return isTaskOpen(task) ? task : null;
}

/** Active schedules first, then by next due date. */
export async function listSchedules(
  database: LocalDatabase,
  filter: ScheduleFilter,
  { offset, limit }: PageRange,
): Promise<ListedSchedule[]> {
  const overlay = await getTaskOverlay(database);
  const { rows } = await sql<{
    record: string;
    asset: string;
    task: string | null;
  }>`
    select schedule.record, assets.record as asset, (
      select tasks.record from tasks
      where tasks.asset_id = schedule.asset_id
        and tasks.status in (${sql.join(OPEN_TASK_STATUSES)})
        and tasks.record ->> '$.scheduleId' = schedule.id
    ) as task
    ${buildFromClause(filter)}
    order by schedule.active desc, schedule.next_due, assets.name, schedule.id
    limit ${limit} offset ${offset}
  `.execute(database);
  return rows.map(row => ({
    ...(JSON.parse(row.record) as MaintenanceSchedule),
    asset: JSON.parse(row.asset) as Asset,
    openTask: row.task === null ? null : parseOpenTask(row.task, overlay),
  }));
}

export async function countSchedules(
  database: LocalDatabase,
  filter: ScheduleFilter,
): Promise<number> {
  const { rows } = await sql<{ schedule_count: number }>`
    select count(*) as schedule_count ${buildFromClause(filter)}
  `.execute(database);
  return rows[0]?.schedule_count ?? 0;
}
