import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table assessments
      add elements jsonb not null default '[]' check (jsonb_typeof(elements) = 'array'),
      add est_cost numeric(13, 2) check (est_cost >= 0),
      add recommended_actions text[] not null default '{}',
      add reviewed_at timestamptz(3),
      add voided_at timestamptz(3),
      add voided_by uuid references users,
      add void_reason text check (void_reason <> ''),
      add constraint assessments_void_is_complete check (
        num_nulls(voided_at, voided_by, void_reason) in (0, 3)
      );

    alter table photos add element text check (
      element in ('structure', 'roof', 'walls', 'services', 'access')
    );

    alter table tasks
      add source_action_index smallint check (source_action_index >= 0),
      add constraint tasks_action_has_assessment check (
        source_action_index is null or source_assessment_id is not null
      ),
      add constraint tasks_one_per_action unique (source_assessment_id, source_action_index);
  `.execute(database);
}
