import { sql } from 'kysely';

/** Selects the events under which `assets.id` has been assigned, assessed or given a task. */
export const WORK_EVENT_IDS_SELECT = sql`
  select event_id from tasks where asset_id = assets.id and event_id is not null
  union all
  select event_id from assessments where asset_id = assets.id and voided_at is null
  union all
  select event_id from assessment_assignments where asset_id = assets.id and assessor_id is not null`;
