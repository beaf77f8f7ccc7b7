export const REPLICA_AND_QUEUE_STATEMENTS = [
  `create table users (
    id text primary key,
    change_sequence integer not null,
    role text as (record ->> '$.role') stored,
    active integer as (record ->> '$.active') stored,
    contractor_id text as (record ->> '$.contractorId') stored,
    record text not null
  )`,

  `create table contractors (
    id text primary key,
    change_sequence integer not null,
    record text not null
  )`,

  `create table events (
    id text primary key,
    change_sequence integer not null,
    status text as (record ->> '$.status') stored,
    start_date text as (record ->> '$.startDate') stored,
    record text not null
  )`,

  `create table assets (
    id text primary key,
    change_sequence integer not null,
    name text collate nocase as (record ->> '$.name') stored,
    category text as (record ->> '$.category') stored,
    criticality text as (record ->> '$.criticality') stored,
    lat real as (record ->> '$.lat') stored,
    lng real as (record ->> '$.lng') stored,
    latest_rating text as (record ->> '$.latestRating') stored,
    rated_at text as (record ->> '$.ratedAt') stored,
    archived integer as (record ->> '$.archived') stored,
    search_text text as (lower(replace(replace(replace(
      (record ->> '$.name') || ' ' || (record ->> '$.code') || ' ' ||
      coalesce(record ->> '$.externalId', '') || ' ' || (record ->> '$.addressText'),
      '-', ''), '''', ''), '’', ''))) stored,
    work_event_ids text not null default '[]',
    has_open_repair integer not null default 0,
    has_open_event_task integer not null default 0,
    repair_verified_at text,
    record text not null
  )`,
  // The wide indexes hold every column that a list filters or sorts by, so that
  // scanning one does not read the JSON records.
  `create index assets_list on assets (
    archived, name, id, latest_rating, rated_at, lat, lng, criticality, category,
    work_event_ids, has_open_repair, has_open_event_task, repair_verified_at, search_text
  )`,
  `create index assets_rating on assets (
    archived, latest_rating, rated_at, lat, lng, work_event_ids, criticality, category,
    has_open_repair, has_open_event_task, repair_verified_at
  )`,

  `create table assessments (
    id text primary key,
    change_sequence integer not null,
    asset_id text as (record ->> '$.assetId') stored,
    event_id text as (record ->> '$.eventId') stored,
    type text as (record ->> '$.type') stored,
    assessor_id text as (record ->> '$.assessorId') stored,
    rating text as (record ->> '$.rating') stored,
    captured_at text as (record ->> '$.capturedAt') stored,
    is_time_uncertain integer as (record ->> '$.isTimeUncertain') stored,
    est_cost real as (record ->> '$.estCost') stored,
    voided_at text as (record ->> '$.voidedAt') stored,
    reviewed_at text as (record ->> '$.reviewedAt') stored,
    recommendation_count integer as (json_array_length(record, '$.recommendedActions')) stored,
    record text not null
  )`,
  'create index assessments_asset on assessments (asset_id, event_id, voided_at, captured_at)',
  `create index assessments_list on assessments (
    event_id, captured_at desc, id, voided_at, rating, type, assessor_id,
    asset_id, is_time_uncertain, est_cost
  )`,
  `create index assessments_unreviewed on assessments (recommendation_count, id, rating, captured_at)
    where type = 'detailed' and voided_at is null and reviewed_at is null`,

  `create table photos (
    id text primary key,
    change_sequence integer not null,
    owner_id text as (record ->> '$.ownerId') stored,
    record text not null
  )`,
  'create index photos_owner on photos (owner_id)',

  `create table feed_state (
    cursor text,
    territory text,
    last_synced_at text,
    is_replica_stale integer not null default 0
  )`,
  'insert into feed_state default values',

  `create table queue_items (
    sequence integer primary key autoincrement,
    id text not null unique,
    kind text not null,
    payload text not null,
    asset_id text not null,
    dependency_ids text not null,
    status text not null default 'pending'
      check (status in ('pending', 'failed', 'confirmed', 'replicated')),
    attempt_count integer not null default 0,
    last_attempt_at text,
    error_code text,
    is_unverified integer not null default 0
  )`,
  'create index queue_items_status on queue_items (status)',
  'create index queue_items_asset on queue_items (asset_id)',

  `create table assessment_drafts (
    id text primary key,
    asset_id text not null,
    type text not null,
    content text not null,
    updated_at text not null,
    unique (asset_id, type)
  )`,
];
