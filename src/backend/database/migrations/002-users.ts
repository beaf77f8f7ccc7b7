import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table contractors (
      id uuid primary key,
      name text not null check (name <> ''),
      trades text[] not null,
      contact_phone text not null,
      active boolean not null default true
    );
    call add_to_change_feed('contractors');

    create table users (
      id uuid primary key,
      display_name text not null check (display_name <> ''),
      email text not null unique check (email = lower(btrim(email))),
      phone text not null default '',
      role text not null check (
        role in ('admin', 'coordinator', 'assessor', 'contractorLead', 'tradeStaff')
      ),
      contractor_id uuid references contractors,
      active boolean not null default true,
      password_hash text,
      created_at timestamptz(3) not null,
      constraint users_contractor_matches_role check (
        (role in ('contractorLead', 'tradeStaff')) = (contractor_id is not null)
      )
    );
    create index on users (contractor_id);
    call add_to_change_feed('users');
  `.execute(database);
}
