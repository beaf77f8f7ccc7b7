import type {
  AssessmentExportFilter,
  AssetExportFilter,
  ExportKind,
  TaskExportFilter,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { joinConditions } from './conditions';
import { buildIndexHint } from './index-hint';
import type { LocalDatabase } from './tables';

export type ExportFilterName =
  | keyof AssetExportFilter
  | keyof AssessmentExportFilter
  | keyof TaskExportFilter;

/** An empty or omitted list selects every value. */
export type ExportFilter = Partial<Record<ExportFilterName, string[]>>;

export type ExportSelection = { filter: ExportFilter } & (
  { kind: 'assets' } | { kind: Exclude<ExportKind, 'assets'>; eventId: string }
);

/** Each source has a column for every `ExportFilterName` of its kind. */
const ROW_SOURCES: Record<ExportKind, RawBuilder<unknown>> = {
  assets: sql`(select *, coalesce(latest_rating, 'unassessed') as rating from assets ${buildIndexHint('assets_rating')})`,
  assessments: sql`assessments ${buildIndexHint('assessments_list')}`,
  tasks: sql`tasks ${buildIndexHint('tasks_status')}`,
  lessons: sql`lessons`,
};

/** Does not overlay the queue: an export has only what has reached the server. */
export async function countExportRows(
  database: LocalDatabase,
  selection: ExportSelection,
): Promise<number> {
  const condition = joinConditions([
    selection.kind !== 'assets' && sql`event_id = ${selection.eventId}`,
    ...Object.entries(selection.filter).map(
      ([name, values]) =>
        values.length > 0 && sql`${sql.id(name)} in (${sql.join(values)})`,
    ),
  ]);
  const { rows } = await sql<{ rowCount: number }>`
    select count(*) as rowCount from ${ROW_SOURCES[selection.kind]} where ${condition}
  `.execute(database);
  return rows[0]?.rowCount ?? 0;
}
