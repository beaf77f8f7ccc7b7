import type {
  AssessmentExportFilter,
  AssetExportFilter,
  ExportKind,
  TaskExportFilter,
} from '@standfast/domain';
import type { Expression } from 'kysely';
import { mapBatches } from '../database/map-batches';
import type { Dependencies } from '../dependencies';
import { listAssetCsvColumns } from '../export/asset-columns';
import {
  createCsvFormatter,
  type CsvColumn,
  type CsvFile,
} from '../export/csv';
import {
  ASSESSMENT_CSV_COLUMNS,
  LESSON_CSV_COLUMNS,
  listTaskCsvColumns,
} from '../export/event-columns';
import { selectEvents } from '../models/event.model';
import {
  selectExportedAssessments,
  selectExportedAssets,
  selectExportedLessons,
  selectExportedTasks,
} from '../models/export.model';
import { getTerritory, getToday } from '../territory';
import { getEvent } from './event.service';

interface CsvExport<Row> {
  kind: ExportKind;
  eventName?: string;
  columns: CsvColumn<Row>[];
  query: Expression<Row>;
}

/** The file has a name such as `standfast-cyclone-ilka-tasks-2025-03-10.csv`. */
async function createCsvFile<Row>(
  dependencies: Dependencies,
  { kind, eventName = '', columns, query }: CsvExport<Row>,
): Promise<CsvFile> {
  const { timeZone } = dependencies.config.territory;
  const baseName = `standfast ${eventName} ${kind} ${getToday(dependencies)}`
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
  const { header, formatRows } = createCsvFormatter(columns, timeZone);
  const chunks = await mapBatches(dependencies.database, query, formatRows);
  return {
    name: `${baseName}.csv`,
    content: Buffer.concat([header, ...chunks]),
  };
}

export async function exportAssets(
  dependencies: Dependencies,
  filter: AssetExportFilter,
): Promise<CsvFile> {
  const { utcOffsetMinutes } = getTerritory(dependencies);
  const events = await selectEvents(dependencies.database).execute();
  return createCsvFile(dependencies, {
    kind: 'assets',
    columns: listAssetCsvColumns(events, utcOffsetMinutes),
    query: selectExportedAssets(dependencies.database, filter),
  });
}

export async function exportAssessments(
  dependencies: Dependencies,
  eventId: string,
  filter: AssessmentExportFilter,
): Promise<CsvFile> {
  const event = await getEvent(dependencies, eventId);
  return createCsvFile(dependencies, {
    kind: 'assessments',
    eventName: event.name,
    columns: ASSESSMENT_CSV_COLUMNS,
    query: selectExportedAssessments(dependencies.database, eventId, filter),
  });
}

export async function exportTasks(
  dependencies: Dependencies,
  eventId: string,
  filter: TaskExportFilter,
): Promise<CsvFile> {
  const event = await getEvent(dependencies, eventId);
  return createCsvFile(dependencies, {
    kind: 'tasks',
    eventName: event.name,
    columns: listTaskCsvColumns(getToday(dependencies)),
    query: selectExportedTasks(dependencies.database, eventId, filter),
  });
}

export async function exportLessons(
  dependencies: Dependencies,
  eventId: string,
): Promise<CsvFile> {
  const event = await getEvent(dependencies, eventId);
  return createCsvFile(dependencies, {
    kind: 'lessons',
    eventName: event.name,
    columns: LESSON_CSV_COLUMNS,
    query: selectExportedLessons(dependencies.database, eventId),
  });
}
