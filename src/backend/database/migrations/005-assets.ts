import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain latitude as double precision check (value between -90 and 90);
    create domain longitude as double precision check (value between -180 and 180);
    create domain rating as text check (value in ('green', 'yellow', 'red'));
    create domain hazard_list as text[] check (
      value <@ array[
        'collapse', 'leaning', 'structuralDamage', 'roofDamage', 'fallingDebris',
        'groundMovement', 'liveWires', 'gasOrFuel', 'floodwater', 'sewage',
        'asbestos', 'fallenTrees', 'other'
      ]
    );

    -- lpad truncates a longer string, so the width grows with the number.
    create function format_short_code(prefix text, number bigint) returns text
    language sql immutable as $$
      select prefix || '-' || lpad(number::text, greatest(4, length(number::text)), '0')
    $$;
    create sequence asset_code_sequence;

    create table assets (
      id uuid primary key,
      code text not null unique default format_short_code('A', nextval('asset_code_sequence')),
      external_id text check (external_id <> ''),
      name text not null check (name <> ''),
      category text not null check (
        category in (
          'school', 'clinic', 'shelter', 'power', 'water', 'road', 'bridge', 'government', 'other'
        )
      ),
      criticality text not null check (criticality in ('critical', 'high', 'normal')),
      address_text text not null,
      lat latitude not null,
      lng longitude not null,
      latest_rating rating,
      rated_at timestamptz(3),
      hazards hazard_list not null default '{}',
      restrictions text not null default '',
      archived boolean not null default false,
      created_by uuid not null references users,
      updated_at timestamptz(3) not null,
      constraint assets_rating_has_time check ((latest_rating is null) = (rated_at is null))
    );
    call add_to_change_feed('assets');
  `.execute(database);
}
