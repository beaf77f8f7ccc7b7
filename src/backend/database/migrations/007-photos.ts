import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      id uuid primary key,
      owner_type text not null check (owner_type in ('assessment')),
      owner_id uuid not null,
      -- owner_id is polymorphic; a generated column per owner type carries its foreign key.
      assessment_id uuid references assessments generated always as (
        case when owner_type = 'assessment' then owner_id end
      ) stored,
      author_id uuid not null references users,
      storage_key text not null unique,
      content_type text not null check (content_type in ('image/jpeg', 'image/png', 'image/webp')),
      width integer not null check (width > 0),
      height integer not null check (height > 0),
      lat latitude,
      lng longitude,
      taken_at timestamptz(3) not null,
      device_taken_at timestamptz(3) not null
    );
    create index on photos (owner_id);
    call add_to_change_feed('photos');
  `.execute(database);
}
