import type {
  CalendarDate,
  TaskPriority,
  TaskStatus,
  User,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { joinConditions } from './conditions';
import { buildSearchConditions } from './search-terms';
import { buildOverdueCondition } from './task-order';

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

/**
 * Omits a task whose decline is queued, which is still in its firm's replica.
 * Returns `filter` unchanged for a user who has no firm.
 */
export function restrictToOwnContractor(
  filter: TaskFilter,
  { contractorId }: User,
): TaskFilter {
  return contractorId ? { ...filter, contractorIds: [contractorId] } : filter;
}

/** Reads the table alias `task`. */
export function buildTaskCondition(
  filter: TaskFilter,
  today: CalendarDate,
): RawBuilder<boolean> {
  const { statuses, priorities, eventId, assetId, contractorIds, assigneeId } =
    filter;
  return joinConditions([
    statuses?.length && sql`task.status in (${sql.join(statuses)})`,
    priorities?.length && sql`task.priority in (${sql.join(priorities)})`,
    eventId && sql`coalesce(task.event_id = ${eventId}, true)`,
    filter.isEventRequired && sql`task.event_id is not null`,
    assetId && sql`task.asset_id = ${assetId}`,
    contractorIds?.length &&
      sql`task.contractor_id in (${sql.join(contractorIds)})`,
    assigneeId && sql`task.assignee_id = ${assigneeId}`,
    filter.isUnassigned && sql`task.assignee_id is null`,
    filter.isOverdue && buildOverdueCondition(today),
    ...buildSearchConditions(sql`task.search_text`, filter.searchText),
  ]);
}
