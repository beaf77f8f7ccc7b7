import {
  type AssessmentExportFilter,
  type AssetExportFilter,
  type CalendarDate,
  type ExportKind,
  type TaskExportFilter,
} from '@standfast/domain';
import type { Dependencies } from '../dependencies';
import { listAssetCsvColumns } from '../export/asset-columns';
import { formatCsv, type CsvFile } from '../export/csv';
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

function getCalendar(dependencies: Dependencies): {
  today: CalendarDate;
  timeZone: string;
} {
  const { timeZone } = dependencies.config.territory;
  const today = getToday(dependencies);
  return { today, timeZone };
}

/** For example, `standfast-cyclone-ilka-tasks-2025-03-10.csv`. */
function formatFileName(
  kind: ExportKind,
  date: CalendarDate,
  eventName = '',
): string {
  const baseName = `standfast ${eventName} ${kind} ${date}`
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
  return `${baseName}.csv`;
}

export async function exportAssets(
  dependencies: Dependencies,
  filter: AssetExportFilter,
): Promise<CsvFile> {
  const { today, timeZone } = getCalendar(dependencies);
  const { utcOffsetMinutes } = getTerritory(dependencies);
  const events = await selectEvents(dependencies.database).execute();
  const rows = streamExportedAssets(dependencies.database, filter);
  return {
    name: formatFileName('assets', today),
    content: await formatCsv(
      listAssetCsvColumns(events, utcOffsetMinutes),
      rows,
      timeZone,
    ),
  };
}

export async function exportAssessments(
  dependencies: Dependencies,
  eventId: string,
  filter: AssessmentExportFilter,
): Promise<CsvFile> {
  const { today, timeZone } = getCalendar(dependencies);
  const event = await getEvent(dependencies, eventId);
  const rows = streamExportedAssessments(
    dependencies.database,
    eventId,
    filter,
  );
  return {
    name: formatFileName('assessments', today, event.name),
    content: await formatCsv(ASSESSMENT_CSV_COLUMNS, rows, timeZone),
  };
}

export async function exportTasks(
  dependencies: Dependencies,
  eventId: string,
  filter: TaskExportFilter,
): Promise<CsvFile> {
  const { today, timeZone } = getCalendar(dependencies);
  const event = await getEvent(dependencies, eventId);
  const rows = streamExportedTasks(dependencies.database, eventId, filter);
  return {
    name: formatFileName('tasks', today, event.name),
    content: await formatCsv(listTaskCsvColumns(today), rows, timeZone),
  };
}

export async function exportLessons(
  dependencies: Dependencies,
  eventId: string,
): Promise<CsvFile> {
  const { today, timeZone } = getCalendar(dependencies);
  const event = await getEvent(dependencies, eventId);
  const rows = streamExportedLessons(dependencies.database, eventId);
  return {
    name: formatFileName('lessons', today, event.name),
    content: await formatCsv(LESSON_CSV_COLUMNS, rows, timeZone),
  };
}
