import {
  BUILDING_ELEMENTS,
  COMPLETED_TASK_STATUSES,
  isTaskOverdue,
  type BuildingElement,
  type CalendarDate,
  type ElementFinding,
} from '@standfast/domain';
import type {
  AssetReference,
  ExportedAssessment,
  ExportedLesson,
  ExportedTask,
} from '../models/export.model';
import type { CsvColumn } from './csv';
import {
  CONDITION_LABELS,
  DAMAGE_LABELS,
  formatBoolean,
  formatEnumValue,
  formatHazards,
  RATING_LABELS,
} from './labels';

const ASSET_REFERENCE_COLUMNS: CsvColumn<AssetReference>[] = [
  { header: 'Asset code', getValue: row => row.assetCode },
  { header: 'Asset', getValue: row => row.assetName },
  { header: 'Register ID', getValue: row => row.externalId },
  { header: 'Category', getValue: row => formatEnumValue(row.category) },
  { header: 'Address', getValue: row => row.addressText },
];

function listElementColumns(
  element: BuildingElement,
): CsvColumn<ExportedAssessment>[] {
  const getFinding = (row: ExportedAssessment): ElementFinding | undefined =>
    row.elements.find(finding => finding.element === element);
  return [
    {
      header: `${formatEnumValue(element)} condition`,
      getValue(row) {
        const finding = getFinding(row);
        return finding ? CONDITION_LABELS[finding.condition] : null;
      },
    },
    {
      header: `${formatEnumValue(element)} note`,
      getValue: row => getFinding(row)?.note ?? null,
    },
  ];
}

export const ASSESSMENT_CSV_COLUMNS: CsvColumn<ExportedAssessment>[] = [
  ...ASSET_REFERENCE_COLUMNS,
  { header: 'Assessed at', getTime: row => row.capturedAt },
  { header: 'Assessor', getValue: row => row.assessorName },
  { header: 'Type', getValue: row => formatEnumValue(row.type) },
  { header: 'Voided', getValue: row => formatBoolean(row.voidedAt !== null) },
  { header: 'Rating', getValue: row => RATING_LABELS[row.rating] },
  { header: 'Damage', getValue: row => DAMAGE_LABELS[row.damageLevel] },
  { header: 'Estimated cost (AUD)', getValue: row => row.estCost },
  { header: 'Hazards', getValue: row => formatHazards(row.hazards) },
  { header: 'Restrictions', getValue: row => row.restrictions },
  { header: 'Note', getValue: row => row.note },
  ...BUILDING_ELEMENTS.flatMap(listElementColumns),
  {
    header: 'Recommended actions',
    getValue: row => row.recommendedActions.join('\n'),
  },
  { header: 'Latitude', getValue: row => row.lat },
  { header: 'Longitude', getValue: row => row.lng },
  {
    header: 'Time uncertain',
    getValue: row => formatBoolean(row.isTimeUncertain),
  },
  {
    header: 'Arrived after closing',
    getValue: row => formatBoolean(row.arrivedAfterClosing),
  },
  { header: 'Voided at', getTime: row => row.voidedAt },
  { header: 'Voided by', getValue: row => row.voidedByName },
  { header: 'Void reason', getValue: row => row.voidReason },
];

export function listTaskCsvColumns(
  today: CalendarDate,
): CsvColumn<ExportedTask>[] {
  return [
    { header: 'Task code', getValue: row => row.code },
    { header: 'Title', getValue: row => row.title },
    ...ASSET_REFERENCE_COLUMNS,
    { header: 'Priority', getValue: row => formatEnumValue(row.priority) },
    { header: 'Status', getValue: row => formatEnumValue(row.status) },
    { header: 'Contractor', getValue: row => row.contractorName },
    { header: 'Assignee', getValue: row => row.assigneeName },
    { header: 'Due date', getValue: row => row.dueDate },
    {
      header: 'Overdue',
      getValue: row => formatBoolean(isTaskOverdue(row, today)),
    },
    { header: 'Created at', getTime: row => row.createdAt },
    { header: 'First allocated at', getTime: row => row.firstAllocatedAt },
    {
      header: 'Completed at',
      // A reopened or cancelled task can have a completion in its history.
      getTime: row =>
        COMPLETED_TASK_STATUSES.includes(row.status)
          ? row.lastCompletedAt
          : null,
    },
    {
      header: 'Verified at',
      getTime: row => (row.status === 'verified' ? row.statusChangedAt : null),
    },
    { header: 'Description', getValue: row => row.description },
    { header: 'Decline reason', getValue: row => row.declineReason },
  ];
}

export const LESSON_CSV_COLUMNS: CsvColumn<ExportedLesson>[] = [
  { header: 'Category', getValue: row => row.category },
  { header: 'Lesson', getValue: row => row.text },
  { header: 'Recorded by', getValue: row => row.authorName },
  { header: 'Recorded at', getTime: row => row.createdAt },
];
