import {
  COMPLETED_TASK_STATUSES,
  UNFINISHED_TASK_STATUSES,
  type CalendarDate,
  type ContractorPerformance,
  type Task,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';

const SECONDS_PER_DAY = 24 * 60 * 60;

export interface TaskCounts extends Pick<Task, 'contractorId' | 'status'> {
  taskCount: number;
  overdueCount: number;
}

/** One row for each firm and status. `overdueCount` is the SQL form of `isTaskOverdue`. */
export function countEventTasks(
  database: Database,
  eventId: string,
  today: CalendarDate,
): Promise<TaskCounts[]> {
  return database
    .selectFrom('tasks')
    .select(({ fn }) => [
      'contractorId',
      'status',
      fn.countAll<number>().as('taskCount'),
      fn
        .countAll<number>()
        .filterWhere('dueDate', '<', today)
        .filterWhere('status', 'in', UNFINISHED_TASK_STATUSES)
        .as('overdueCount'),
    ])
    .where('eventId', '=', eventId)
    .groupBy(['contractorId', 'status'])
    .execute();
}

/** Clock error within the tolerance of `correctDeviceTimestamp` can make a duration negative. */
function buildMedianDays(startColumn: string): RawBuilder<number> {
  return sql`percentile_cont(0.5) within group (
    order by greatest(date_part('epoch', completed_at - ${sql.ref(startColumn)}), 0)
  ) / ${SECONDS_PER_DAY}`;
}

/** By contractor id, with the whole event under null. Empty when no task is completed. */
export async function getMedianCompletionDays(
  database: Database,
  eventId: string,
): Promise<Map<string | null, number>> {
  const { rows } = await sql<{ contractorId: string | null; days: number }>`
    with completions as (
      select
        tasks.contractor_id,
        min(updates.created_at) filter (where to_status = 'allocated') as allocated_at,
        min(updates.created_at) filter (
          where to_status = 'allocated' and updates.contractor_id = tasks.contractor_id
        ) as contractor_allocated_at,
        max(updates.created_at) filter (where to_status = 'completed') as completed_at
      from tasks join task_updates as updates on updates.task_id = tasks.id
      where tasks.event_id = ${eventId}
        and tasks.status in (${sql.join(COMPLETED_TASK_STATUSES)})
        and kind = 'statusChange' and to_status in ('allocated', 'completed')
      group by tasks.id
    )
    select contractor_id, ${buildMedianDays('contractorAllocatedAt')} as days
    from completions group by contractor_id
    union all
    select null, ${buildMedianDays('allocatedAt')}
    from completions having count(*) > 0
  `.execute(database);
  return new Map(rows.map(row => [row.contractorId, row.days]));
}

export type ContractorRejections = Pick<
  ContractorPerformance,
  'contractorId' | 'name' | 'declineCount' | 'reopenCount'
>;

/** Every firm in name order, with its declines and reopened completions in the event. */
export async function countContractorRejections(
  database: Database,
  eventId: string,
): Promise<ContractorRejections[]> {
  const { rows } = await sql<ContractorRejections>`
    with rejections as (
      select updates.contractor_id, to_status
      from tasks join task_updates as updates on updates.task_id = tasks.id
      where tasks.event_id = ${eventId} and kind = 'statusChange' and (
        to_status = 'declined' or (from_status = 'completed' and to_status = 'inProgress')
      )
    )
    select
      id as contractor_id,
      name,
      count(*) filter (where to_status = 'declined') as decline_count,
      count(*) filter (where to_status = 'inProgress') as reopen_count
    from contractors left join rejections on contractor_id = id
    group by id
    order by lower(name), id
  `.execute(database);
  return rows;
}
