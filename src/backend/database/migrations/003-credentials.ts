import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table invites (
      user_id uuid primary key references users,
      code_hash text not null unique,
      expires_at timestamptz(3) not null
    );

    create table sign_ins (
      id uuid primary key,
      user_id uuid not null references users,
      expires_at timestamptz(3) not null
    );
    create index on sign_ins (user_id);

    create table refresh_tokens (
      token_hash text primary key,
      sign_in_id uuid not null references sign_ins on delete cascade,
      predecessor_hash text
    );
    create index on refresh_tokens (sign_in_id);

    -- rate-limiter-flexible requires these columns in this order.
    create table failed_attempts (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
