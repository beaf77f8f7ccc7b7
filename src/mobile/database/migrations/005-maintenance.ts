export const MAINTENANCE_STATEMENTS = [
  `create table maintenance_schedules (
    id text primary key,
    change_sequence integer not null,
    asset_id text as (record ->> '$.assetId') stored,
    next_due text as (record ->> '$.nextDue') stored,
    record text not null
  )`,
  'create index maintenance_schedules_asset on maintenance_schedules (asset_id)',
];
