import {
  addDays,
  UNFINISHED_TASK_STATUSES,
  type CalendarDate,
  type TaskPriority,
  type TaskStatus,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildSearchConditions } from './search-terms';

const DUE_SOON_DAY_COUNT = 7;

/** An omitted field or an empty list matches every task. */
export interface TaskFilter {
  searchText?: string;
  statuses?: TaskStatus[];
  priorities?: TaskPriority[];
  /** Also matches the tasks that have no event, unless `isEventRequired` is true. */
  eventId?: string;
  isEventRequired?: boolean;
  assetId?: string;
  contractorIds?: string[];
  assigneeId?: string;
  isUnassigned?: boolean;
  isOverdue?: boolean;
}

/** The sections of a task list, in order. */
export const TASK_GROUPS = [
  'overdue',
  'dueSoon',
  'later',
  'completed',
  'closed',
] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

// These expressions refer to `task`, joined to `assets`.

/** The first case is the SQL form of `isTaskOverdue`. */
export function buildTaskGroup(today: CalendarDate): RawBuilder<TaskGroup> {
  const isUnfinished = sql`task.status in (${sql.join(UNFINISHED_TASK_STATUSES)})`;
  return sql`case
    when ${isUnfinished} and task.due_date < ${today} then 'overdue'
    when ${isUnfinished} and task.due_date <= ${addDays(today, DUE_SOON_DAY_COUNT)} then 'dueSoon'
    when ${isUnfinished} then 'later'
    when task.status = 'completed' then 'completed'
    else 'closed' end`;
}

export function buildTaskCondition(
  filter: TaskFilter,
  today: CalendarDate,
): RawBuilder<boolean> {
  const { statuses, priorities, eventId, assetId, contractorIds, assigneeId } =
    filter;
  const conditions = [
    sql`true`,
    ...buildSearchConditions(
      sql`task.search_text || ' ' || assets.search_text`,
      filter.searchText,
    ),
    statuses?.length && sql`task.status in (${sql.join(statuses)})`,
    priorities?.length && sql`task.priority in (${sql.join(priorities)})`,
    eventId && sql`coalesce(task.event_id = ${eventId}, true)`,
    filter.isEventRequired && sql`task.event_id is not null`,
    assetId && sql`task.asset_id = ${assetId}`,
    contractorIds?.length &&
      sql`task.contractor_id in (${sql.join(contractorIds)})`,
    assigneeId && sql`task.assignee_id = ${assigneeId}`,
    filter.isUnassigned && sql`task.assignee_id is null`,
    filter.isOverdue && sql`${buildTaskGroup(today)} = 'overdue'`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
