import type {
  Assessment,
  AssessmentExportFilter,
  Asset,
  AssetExportFilter,
  Lesson,
  Task,
  TaskExportFilter,
  Timestamp,
} from '@standfast/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/database';
import { WORK_EVENT_IDS_SELECT } from './event-work';

export interface ExportedAsset extends Asset {
  registerName: string | null;
  /** The events under which it has been assigned, assessed or given a task. */
  workEventIds: string[];
}

export interface AssetReference extends Pick<
  Asset,
  'externalId' | 'category' | 'addressText'
> {
  assetCode: string;
  assetName: string;
}

export interface ExportedAssessment extends Assessment, AssetReference {
  assessorName: string;
  voidedByName: string | null;
}

export interface ExportedTask extends Task, AssetReference {
  contractorName: string | null;
  assigneeName: string | null;
  firstAllocatedAt: Timestamp | null;
  lastCompletedAt: Timestamp | null;
}

export interface ExportedLesson extends Lesson {
  authorName: string;
}

const ASSET_REFERENCE_COLUMNS = [
  'assets.code as assetCode',
  'assets.name as assetName',
  'assets.externalId',
  'assets.category',
  'assets.addressText',
] as const;

export function selectExportedAssets(
  database: Database,
  filter: AssetExportFilter,
): Expression<ExportedAsset> {
  return database
    .selectFrom('assets')
    .selectAll()
    .select(sql<string[]>`array(${WORK_EVENT_IDS_SELECT})`.as('workEventIds'))
    .where('category', 'in', filter.category)
    .where('criticality', 'in', filter.criticality)
    .where(
      sql`coalesce(latest_rating, 'unassessed'::text)`,
      'in',
      filter.rating,
    )
    .orderBy(sql`length(code), code`);
}

export function selectExportedAssessments(
  database: Database,
  eventId: string,
  filter: AssessmentExportFilter,
): Expression<ExportedAssessment> {
  return database
    .selectFrom('assessments')
    .innerJoin('assets', 'assets.id', 'assessments.assetId')
    .innerJoin('users as assessors', 'assessors.id', 'assessments.assessorId')
    .leftJoin('users as voiders', 'voiders.id', 'assessments.voidedBy')
    .selectAll('assessments')
    .select([
      ...ASSET_REFERENCE_COLUMNS,
      'assessors.displayName as assessorName',
      'voiders.displayName as voidedByName',
    ])
    .where('assessments.eventId', '=', eventId)
    .where('assessments.type', 'in', filter.type)
    .where('assessments.rating', 'in', filter.rating)
    .orderBy('assessments.capturedAt')
    .orderBy('assessments.id');
}

export function selectExportedTasks(
  database: Database,
  eventId: string,
  filter: TaskExportFilter,
): Expression<ExportedTask> {
  return database
    .selectFrom('tasks')
    .innerJoin('assets', 'assets.id', 'tasks.assetId')
    .leftJoin('contractors', 'contractors.id', 'tasks.contractorId')
    .leftJoin('users as assignees', 'assignees.id', 'tasks.assigneeId')
    .selectAll('tasks')
    .select([
      ...ASSET_REFERENCE_COLUMNS,
      'contractors.name as contractorName',
      'assignees.displayName as assigneeName',
    ])
    .select(builder => {
      const transitionTime = builder
        .selectFrom('taskUpdates')
        .select('taskUpdates.createdAt')
        .whereRef('taskUpdates.taskId', '=', 'tasks.id')
        .where('kind', '=', 'statusChange')
        .limit(1);
      return [
        transitionTime
          .where('toStatus', '=', 'allocated')
          .orderBy('taskUpdates.createdAt')
          .as('firstAllocatedAt'),
        transitionTime
          .where('toStatus', '=', 'completed')
          .orderBy('taskUpdates.createdAt', 'desc')
          .as('lastCompletedAt'),
      ];
    })
    .where('tasks.eventId', '=', eventId)
    .where('tasks.status', 'in', filter.status)
    .where('tasks.priority', 'in', filter.priority)
    .orderBy(sql`length(tasks.code), tasks.code`);
}

export function selectExportedLessons(
  database: Database,
  eventId: string,
): Expression<ExportedLesson> {
  return database
    .selectFrom('lessons')
    .innerJoin('users', 'users.id', 'lessons.authorId')
    .selectAll('lessons')
    .select('users.displayName as authorName')
    .where('lessons.eventId', '=', eventId)
    .orderBy('lessons.createdAt')
    .orderBy('lessons.id');
}
