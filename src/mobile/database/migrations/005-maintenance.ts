export const MAINTENANCE_STATEMENTS = [
  `create table maintenance_schedules (
    id text primary key,
    change_sequence integer not null,
    asset_id text as (record ->> '$.assetId') stored,
    next_due text as (record ->> '$.nextDue') stored,
    active integer as (record ->> '$.active') stored,
    search_text text as (lower(replace(replace(replace(
      record ->> '$.title',
      '-', ''), '''', ''), '’', ''))) stored,
    record text not null
  )`,
  'create index maintenance_schedules_asset on maintenance_schedules (asset_id)',

  `create table overdue_reminders (
    id text primary key,
    created_at text as (record ->> '$.createdAt') stored,
    record text not null
  )`,
];
