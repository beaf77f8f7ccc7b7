export const TASK_STATEMENTS = [
  `create table tasks (
    id text primary key,
    change_sequence integer not null,
    asset_id text as (record ->> '$.assetId') stored,
    event_id text as (record ->> '$.eventId') stored,
    schedule_id text as (record ->> '$.scheduleId') stored,
    source_assessment_id text as (record ->> '$.sourceAssessmentId') stored,
    source_action_index integer as (record ->> '$.sourceActionIndex') stored,
    code text as (record ->> '$.code') stored,
    priority text as (record ->> '$.priority') stored,
    due_date text as (record ->> '$.dueDate') stored,
    status text as (record ->> '$.status') stored,
    status_changed_at text as (record ->> '$.statusChangedAt') stored,
    contractor_id text as (record ->> '$.contractorId') stored,
    assignee_id text as (record ->> '$.assigneeId') stored,
    search_text text,
    phase_index integer,
    priority_index integer,
    closed_at text,
    record text not null
  )`,
  'create index tasks_asset on tasks (asset_id, status_changed_at, status, event_id, schedule_id)',
  'create index tasks_source on tasks (source_assessment_id, source_action_index)',
  'create index tasks_schedule on tasks (schedule_id, closed_at) where schedule_id is not null',
  'create index tasks_status on tasks (status, due_date, event_id, priority, contractor_id, assignee_id)',
  `create index tasks_list on tasks (
    phase_index, closed_at desc, due_date, priority_index, code,
    search_text, status, event_id, priority, contractor_id, assignee_id
  )`,

  `create table task_updates (
    id text primary key,
    change_sequence integer not null,
    task_id text as (record ->> '$.taskId') stored,
    record text not null
  )`,
  'create index task_updates_task on task_updates (task_id)',

  'alter table queue_items add column task text',

  `create table task_drafts (
    id text primary key,
    task_id text not null,
    purpose text not null,
    content text not null,
    updated_at text not null,
    unique (task_id, purpose)
  )`,

  `create table task_conflicts (
    task_id text primary key,
    task text not null
  )`,
];
