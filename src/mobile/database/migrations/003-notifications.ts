export const NOTIFICATION_STATEMENTS = [
  `create table notifications (
    id text primary key,
    change_sequence integer not null,
    created_at text as (record ->> '$.createdAt') stored,
    read_at text as (record ->> '$.readAt') stored,
    record text not null
  )`,
  'create index notifications_created_at on notifications (created_at)',

  `create table notification_states (
    id text primary key,
    is_displayed integer not null default 0,
    is_read integer not null default 0
  )`,

  // The first download is the user's history, so none of it is displayed. A trigger
  // records that in the page's transaction, where killing the app cannot lose it.
  `create trigger notifications_first_download after insert on notifications
    when (select last_synced_at from feed_state) is null
  begin
    insert into notification_states (id, is_displayed) values (new.id, 1)
    on conflict (id) do nothing;
  end`,
];
