import { OPEN_TASK_STATUSES } from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';

/** The points at which a yellow or red asset waits for a coordinator. */
export type RecoveryStage = 'needsTask' | 'readyToReassess';

function buildTaskExists(condition: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (select 1 from tasks where tasks.asset_id = assets.id and ${condition})`;
}

/** Refers to `assets`, left-joined to `overlay`. */
export function buildRecoveryCondition(
  stage: RecoveryStage,
): RawBuilder<boolean> {
  const isDamaged = sql`coalesce(overlay.latest_rating, assets.latest_rating) in ('yellow', 'red')`;
  const isOpen = sql`tasks.status in (${sql.join(OPEN_TASK_STATUSES)})`;
  const isVerifiedSinceRating = sql`(
    tasks.status = 'verified' and tasks.schedule_id is null
    and tasks.status_changed_at > coalesce(overlay.rated_at, assets.rated_at)
  )`;
  switch (stage) {
    case 'needsTask':
      return sql`${isDamaged}
        and not ${buildTaskExists(sql`tasks.schedule_id is null and (${isOpen} or ${isVerifiedSinceRating})`)}`;
    case 'readyToReassess':
      return sql`${isDamaged}
        and ${buildTaskExists(isVerifiedSinceRating)}
        and not ${buildTaskExists(sql`tasks.event_id is not null and ${isOpen}`)}`;
  }
}
