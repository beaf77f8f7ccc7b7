import {
  hasPermission,
  ROLES,
  type AssessmentAssignment,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import type { LocalDatabase } from './tables';

const ASSESSOR_ROLES = ROLES.filter(role =>
  hasPermission(role, 'createAssessments'),
);

/**
 * Selects the assignments of one event, or of every active event, with `is_done`.
 * It omits those of users who can no longer assess, so their assets show as unassigned.
 * A queued assessment counts whatever its time, because the phone's clock may be wrong.
 */
function buildAssignmentSelect(
  eventId: string | undefined,
): RawBuilder<unknown> {
  return sql`
    select
      assignment.event_id, assignment.asset_id, assignment.assessor_id, assignment.assigned_at,
      assignment.is_assessed or exists (
        select 1 from queue_items
        where asset_id = assignment.asset_id and kind = 'assessment'
          and status in ('pending', 'confirmed') and payload ->> '$.eventId' = assignment.event_id
      ) as is_done
    from assessment_assignments as assignment
    where assignment.event_id in (${eventId ?? sql`select id from events where status = 'active'`})
      and assignment.assessor_id in (
        select id from users
        where active and role in (${sql.join(ASSESSOR_ROLES)})
      )`;
}

/** Selects `asset_id` from the assignments that are not done. Without `assessorId`, from every assessor's. */
export function buildOpenAssignmentSelect(
  eventId: string | undefined,
  assessorId?: string,
): RawBuilder<unknown> {
  return sql`
    select asset_id from (${buildAssignmentSelect(eventId)})
    where not is_done and assessor_id = ${assessorId ?? sql`assessor_id`}`;
}

export interface OpenAssignment extends Pick<
  AssessmentAssignment,
  'eventId' | 'assignedAt'
> {
  assessorId: string;
}

/** The asset's assignments in active events that are not done, newest first. */
export async function listOpenAssignments(
  database: LocalDatabase,
  assetId: string,
): Promise<OpenAssignment[]> {
  const { rows } = await sql<OpenAssignment>`
    select event_id as eventId, assessor_id as assessorId, assigned_at as assignedAt
    from (${buildAssignmentSelect(undefined)})
    where asset_id = ${assetId} and not is_done
    order by assigned_at desc
  `.execute(database);
  return rows;
}

export interface AssessorProgress {
  assessorId: string;
  assignedCount: number;
  remainingCount: number;
}

/** By descending `remainingCount`. */
export async function listAssessorProgress(
  database: LocalDatabase,
  eventId: string,
): Promise<AssessorProgress[]> {
  const { rows } = await sql<AssessorProgress>`
    select assessor_id as assessorId, count(*) as assignedCount, sum(not is_done) as remainingCount
    from (${buildAssignmentSelect(eventId)})
    where asset_id not in (select id from assets where archived = 1)
    group by assessor_id
    order by remainingCount desc, assessor_id
  `.execute(database);
  return rows;
}
