import {
  addDays,
  isTaskOpen,
  type Asset,
  type CalendarDate,
  type MaintenanceSchedule,
  type Task,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { joinConditions } from './conditions';
import { buildSearchConditions } from './search-terms';
import type { LocalDatabase, PageRange } from './tables';
import { getTaskOverlay, type TaskOverlay } from './task-overlay';
import { buildValueIndex } from './value-index';

const DUE_SOON_DAY_COUNT = 30;

/** The sections of the schedule list, in order. */
const SCHEDULE_GROUPS = [
  'hasOpenTask',
  'dueSoon',
  'later',
  'paused',
  'archived',
] as const;
type ScheduleGroup = (typeof SCHEDULE_GROUPS)[number];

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
  group: ScheduleGroup;
}

const FROM_SCHEDULES = sql`from maintenance_schedules as schedule join assets on assets.id = schedule.asset_id`;

function buildScheduleCondition({
  searchText,
  assetId,
  active,
}: ScheduleFilter): RawBuilder<boolean> {
  return joinConditions([
    ...buildSearchConditions(
      sql`schedule.search_text || ' ' || assets.search_text`,
      searchText,
    ),
    assetId && sql`schedule.asset_id = ${assetId}`,
    active !== undefined && sql`schedule.active = ${Number(active)}`,
  ]);
}

function parseOpenTask(record: string, overlay: TaskOverlay): Task | null {
  const replicatedTask = JSON.parse(record) as Task;
  const task = overlay[replicatedTask.id] ?? replicatedTask;
  return isTaskOpen(task) ? task : null;
}

/** By group, then by the due date of the open task or else of the next one. */
export async function listSchedules(
  database: LocalDatabase,
  { filter, today }: { filter: ScheduleFilter; today: CalendarDate },
  { offset, limit }: PageRange,
): Promise<ListedSchedule[]> {
  const overlay = await getTaskOverlay(database);
  const { rows } = await sql<{
    record: string;
    name: string;
    category: Asset['category'];
    archived: number;
    task: string | null;
    schedule_group: ScheduleGroup;
  }>`
    select schedule.record, task.record as task, assets.name, assets.category, assets.archived, case
      when assets.archived then 'archived'
      when not schedule.active then 'paused'
      when task.id is not null then 'hasOpenTask'
      when next_due <= ${addDays(today, DUE_SOON_DAY_COUNT)} then 'dueSoon'
      else 'later' end as schedule_group
    ${FROM_SCHEDULES}
    left join tasks as task on task.rowid = (
      select rowid from tasks where schedule_id = schedule.id and closed_at is null
    )
    where ${buildScheduleCondition(filter)}
    order by
      ${buildValueIndex(sql`schedule_group`, SCHEDULE_GROUPS)},
      coalesce(task.due_date, next_due),
      schedule.search_text,
      schedule.id
    limit ${limit} offset ${offset}
  `.execute(database);
  return rows.map(row => ({
    ...(JSON.parse(row.record) as MaintenanceSchedule),
    asset: {
      name: row.name,
      category: row.category,
      archived: row.archived === 1,
    },
    openTask: row.task === null ? null : parseOpenTask(row.task, overlay),
    group: row.schedule_group,
  }));
}

export async function countSchedules(
  database: LocalDatabase,
  filter: ScheduleFilter,
): Promise<number> {
  const { rows } = await sql<{ schedule_count: number }>`
    select count(*) as schedule_count ${FROM_SCHEDULES} where ${buildScheduleCondition(filter)}
  `.execute(database);
  return rows[0]?.schedule_count ?? 0;
}
