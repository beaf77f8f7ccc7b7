import type {
  AssessmentExportFilter,
  AssetExportFilter,
  ExportKind,
  TaskExportFilter,
} from '@standfast/domain';
import type { Dependencies } from '../dependencies';
import { listAssetCsvColumns } from '../export/asset-columns';
import { formatCsv, type CsvColumn, type CsvFile } from '../export/csv';
import {
  ASSESSMENT_CSV_COLUMNS,
  LESSON_CSV_COLUMNS,
  listTaskCsvColumns,
} from '../export/event-columns';
import { selectEvents } from '../models/event.model';
import {
  streamExportedAssessments,
  streamExportedAssets,
  streamExportedLessons,
  streamExportedTasks,
} from '../models/export.model';
import { getEvent } from './event.service';
import { getTerritory, getToday } from './territory.service';

interface CsvExport<Row> {
  kind: ExportKind;
  eventName?: string;
  columns: CsvColumn<Row>[];
  rows: AsyncIterable<Row>;
}

/** The file has a name such as `standfast-cyclone-ilka-tasks-2025-03-10.csv`. */
async function createCsvFile<Row>(
  dependencies: Dependencies,
  { kind, eventName = '', columns, rows }: CsvExport<Row>,
): Promise<CsvFile> {
  const { timeZone } = dependencies.config.territory;
  const baseName = `standfast ${eventName} ${kind} ${getToday(dependencies)}`
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
  return {
    name: `${baseName}.csv`,
    content: await formatCsv(columns, rows, timeZone),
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
    rows: streamExportedAssets(dependencies.database, filter),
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
    rows: streamExportedAssessments(dependencies.database, eventId, filter),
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
    rows: streamExportedTasks(dependencies.database, eventId, filter),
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
    rows: streamExportedLessons(dependencies.database, eventId),
  });
}
