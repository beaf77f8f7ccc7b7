import { sql, type Kysely } from 'kysely';

/**
 * Transactions commit out of sequence order, so a reader that followed the highest
 * visible `change_sequence` would skip rows. Writers therefore hold advisory lock
 * 7001 in shared mode from before `nextval` until they end. While a reader holds it
 * exclusively, every value drawn so far is either committed or rolled back.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- With a larger cache, a connection could use a value below last_value later.
    create sequence change_sequence cache 1;

    create function acquire_shared_feed_lock() returns void
    language sql as 'select pg_advisory_xact_lock_shared(7001)';

    create function get_max_committed_sequence() returns bigint
    language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(7001);
      return (select case when is_called then last_value else 0 end from change_sequence);
    end $$;

    create function lock_feed_before_write() returns trigger
    language plpgsql as $$
    begin
      perform acquire_shared_feed_lock();
      return null;
    end $$;

    create function set_change_sequence() returns trigger
    language plpgsql as $$
    begin
      new.change_sequence := nextval('change_sequence');
      return new;
    end $$;

    create procedure add_to_change_feed(synced_table regclass)
    language plpgsql as $$
    begin
      execute format('
        alter table %1$s add column change_sequence bigint not null unique;
        create trigger lock_feed_before_write before insert or update on %1$s
          for each statement execute function lock_feed_before_write();
        create trigger set_change_sequence before insert or update on %1$s
          for each row execute function set_change_sequence();
      ', synced_table);
    end $$;

    create table database_generation (generation uuid not null);
    create unique index database_generation_single_row on database_generation ((true));
    insert into database_generation values (gen_random_uuid());
  `.execute(database);
}
