export const ASSIGNMENT_STATEMENTS = [
  `create table assessment_assignments (
    id text primary key,
    change_sequence integer not null,
    event_id text as (record ->> '$.eventId') stored,
    asset_id text as (record ->> '$.assetId') stored,
    assessor_id text as (record ->> '$.assessorId') stored,
    assigned_at text as (record ->> '$.assignedAt') stored,
    is_assessed integer not null default 0,
    record text not null
  )`,
  'create index assessment_assignments_asset on assessment_assignments (asset_id, event_id, is_assessed, assessor_id)',
  'create index assessment_assignments_assessor on assessment_assignments (assessor_id, event_id, is_assessed, asset_id)',
];
