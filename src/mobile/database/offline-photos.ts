import { OPEN_TASK_STATUSES } from '@standfast/domain';
import { sql } from 'kysely';
import type { LocalDatabase } from './tables';

/**
 * The photos that the user needs on site, newest first: those of their firm's open tasks
 * in the replica, and of the assessments of the assets assigned to them in active events.
 */
export async function listOfflinePhotoIds(
  database: LocalDatabase,
  userId: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with own_tasks as (
      select tasks.id, tasks.record from users cross join tasks
      where users.id = ${userId} and users.contractor_id is not null
        and tasks.contractor_id = users.contractor_id
        and status in (${sql.join(OPEN_TASK_STATUSES)})
    ), assigned_assets as (
      select asset_id from assessment_assignments
      where assessor_id = ${userId}
        and event_id in (select id from events where status = 'active')
    )
    select id from photos
    where owner_id in (
      select id from own_tasks
      union all
      select id from assessments where asset_id in (select asset_id from assigned_assets)
    ) or id in (
      select attached.value
      from own_tasks, json_each(own_tasks.record, '$.attachedPhotoIds') as attached
    )
    order by change_sequence desc
    limit ${limit}
  `.execute(database);
  return rows.map(row => row.id);
}
