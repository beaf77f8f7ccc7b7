import {
  addDays,
  TASK_STATUSES,
  UNFINISHED_TASK_STATUSES,
  type CalendarDate,
  type TaskPriority,
  type TaskStatus,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildTermCondition, splitSearchTerms } from './search-terms';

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

// These expressions refer to `task`.

/** The first case is the SQL form of `isTaskOverdue`. */
export function buildTaskGroup(today: CalendarDate): RawBuilder<TaskGroup> {
  return sql`case
    when task.status in (${sql.join(UNFINISHED_TASK_STATUSES)}) then case
      when task.due_date < ${today} then 'overdue'
      when task.due_date <= ${addDays(today, DUE_SOON_DAY_COUNT)} then 'dueSoon'
      else 'later' end
    when task.status = 'completed' then 'completed'
    else 'closed' end`;
}

function buildTaskTermCondition(term: string): RawBuilder<boolean> {
  return sql`(${buildTermCondition(sql`task.search_text`, term)} or task.asset_id in (
    select id from assets indexed by assets_list
    where ${buildTermCondition(sql`assets.search_text`, term)}
  ))`;
}

export function buildTaskCondition(
  filter: TaskFilter,
  today: CalendarDate,
): RawBuilder<boolean> {
  const { statuses, priorities, eventId, assetId, contractorIds, assigneeId } =
    filter;
  const conditions = [
    // Always present, so that SQLite scans `tasks_list` instead of the table.
    sql`task.status in (${sql.join(statuses?.length ? statuses : TASK_STATUSES)})`,
    priorities?.length && sql`task.priority in (${sql.join(priorities)})`,
    eventId && sql`coalesce(task.event_id = ${eventId}, true)`,
    filter.isEventRequired && sql`task.event_id is not null`,
    assetId && sql`task.asset_id = ${assetId}`,
    contractorIds?.length &&
      sql`task.contractor_id in (${sql.join(contractorIds)})`,
    assigneeId && sql`task.assignee_id = ${assigneeId}`,
    filter.isUnassigned && sql`task.assignee_id is null`,
    filter.isOverdue && sql`${buildTaskGroup(today)} = 'overdue'`,
    ...splitSearchTerms(filter.searchText).map(buildTaskTermCondition),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
