import {
  addDays,
  OPEN_TASK_STATUSES,
  UNFINISHED_TASK_STATUSES,
  type CalendarDate,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';

const DUE_SOON_DAY_COUNT = 7;

/** The sections of a task list, in order. */
export type TaskGroup =
  'overdue' | 'dueSoon' | 'later' | 'completed' | 'closed';

/**
 * Gives the order of `TaskGroup` without reference to today's date, so an index can hold it.
 * Closed tasks are most recent first; the others are by due date and priority.
 */
export const TASK_SORT_KEYS = sql`phase_index, closed_at desc, due_date, priority_index, code`;

/** 0 while work remains, 1 while the task waits for verification, and 2 once it is closed. */
export function buildPhaseIndex(
  status: RawBuilder<unknown>,
): RawBuilder<number> {
  return sql`case
    when ${status} in (${sql.join(UNFINISHED_TASK_STATUSES)}) then 0
    when ${status} = 'completed' then 1
    else 2 end`;
}

/** Null while the task is open. */
export function buildClosedAt(
  status: RawBuilder<unknown>,
  statusChangedAt: RawBuilder<unknown>,
): RawBuilder<string | null> {
  return sql`iif(${status} in (${sql.join(OPEN_TASK_STATUSES)}), null, ${statusChangedAt})`;
}

/** The SQL form of `isTaskOverdue`. Reads the table alias `task`. */
export function buildOverdueCondition(
  today: CalendarDate,
): RawBuilder<boolean> {
  return sql`task.status in (${sql.join(UNFINISHED_TASK_STATUSES)}) and task.due_date < ${today}`;
}

/** Reads the table alias `task`. */
export function buildTaskGroup(today: CalendarDate): RawBuilder<TaskGroup> {
  return sql`case
    when ${buildOverdueCondition(today)} then 'overdue'
    when task.status = 'completed' then 'completed'
    when task.status not in (${sql.join(OPEN_TASK_STATUSES)}) then 'closed'
    when task.due_date <= ${addDays(today, DUE_SOON_DAY_COUNT)} then 'dueSoon'
    else 'later' end`;
}
