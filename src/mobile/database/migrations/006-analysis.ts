export const ANALYSIS_STATEMENTS = [
  `create table lessons (
    id text primary key,
    change_sequence integer not null,
    event_id text as (record ->> '$.eventId') stored,
    created_at text as (record ->> '$.createdAt') stored,
    record text not null
  )`,

  `create table analyses (
    event_id text primary key,
    content text not null
  )`,
];
