import type {
  AssessmentExportFilter,
  AssetExportFilter,
  ExportKind,
  TaskExportFilter,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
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

function selectFieldValue(kind: ExportKind, name: string): RawBuilder<string> {
  return kind === 'assets' && name === 'rating'
    ? sql`coalesce(latest_rating, 'unassessed')`
    : sql`record ->> ${name}`;
}

/** Does not overlay the queue: an export has only what has reached the server. */
export async function countExportRows(
  database: LocalDatabase,
  selection: ExportSelection,
): Promise<number> {
  let query = database
    .selectFrom(selection.kind)
    .select(sql<number>`count(*)`.as('rowCount'));
  if (selection.kind !== 'assets') {
    query = query.where(
      selectFieldValue(selection.kind, 'eventId'),
      '=',
      selection.eventId,
    );
  }
  for (const [name, values] of Object.entries(selection.filter)) {
    if (values.length > 0) {
      query = query.where(selectFieldValue(selection.kind, name), 'in', values);
    }
  }
  const { rowCount } = await query.executeTakeFirstOrThrow();
  return rowCount;
}
