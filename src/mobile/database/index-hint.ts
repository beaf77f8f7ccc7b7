import { sql, type RawBuilder } from 'kysely';

export type AssetIndexName = 'assets_list' | 'assets_rating';
export type TaskIndexName = 'tasks_asset' | 'tasks_list' | 'tasks_status';
type AssessmentIndexName = 'assessments_asset' | 'assessments_list';

/**
 * SQLite's planner never counts an index of generated columns as covering, so it can
 * choose a plan that reads every JSON record. A hint affects only a query's speed.
 */
export function buildIndexHint(
  indexName: AssetIndexName | TaskIndexName | AssessmentIndexName,
): RawBuilder<unknown> {
  return sql`indexed by ${sql.id(indexName)}`;
}
