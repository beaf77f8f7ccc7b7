import {
  OPEN_TASK_STATUSES,
  type CalendarDate,
  type ListPage,
  type MaintenanceSchedule,
} from '@standfast/domain';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';

export type NewSchedule = Insertable<Tables['maintenanceSchedules']>;
type ScheduleQuery = SelectQueryBuilder<
  Tables,
  'maintenanceSchedules',
  MaintenanceSchedule
>;

export const SCHEDULE_COLUMNS = [
  'id',
  'changeSequence',
  'assetId',
  'title',
  'intervalMonths',
  'nextDue',
  'anchorDay',
  'contractorId',
  'active',
] as const;

function selectSchedules(database: Database): ScheduleQuery {
  return database.selectFrom('maintenanceSchedules').select(SCHEDULE_COLUMNS);
}

export function findSchedule(
  database: Database,
  id: string,
): Promise<MaintenanceSchedule | undefined> {
  return selectSchedules(database).where('id', '=', id).executeTakeFirst();
}

export function findScheduleByAuthor(
  database: Database,
  id: string,
  createdBy: string,
): Promise<MaintenanceSchedule | undefined> {
  return selectSchedules(database)
    .where(builder => builder.and({ id, createdBy }))
    .executeTakeFirst();
}

export function readSchedulePage(
  database: Database,
  cursor: string | undefined,
): Promise<ListPage<MaintenanceSchedule>> {
  return readListPage(selectSchedules(database), cursor);
}

export function lockSchedule(
  transaction: Transaction,
  id: string,
): Promise<MaintenanceSchedule | undefined> {
  return selectSchedules(transaction)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The active schedules due by `maxDueDate` that have no open task and whose asset is not archived. */
function selectDueSchedules(
  database: Database,
  maxDueDate: CalendarDate,
): ScheduleQuery {
  return selectSchedules(database)
    .where('active', '=', true)
    .where('nextDue', '<=', maxDueDate)
    .where(
      'assetId',
      'in',
      database.selectFrom('assets').select('id').where('archived', '=', false),
    )
    .where(builder =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('tasks')
            .select('tasks.id')
            .whereRef('scheduleId', '=', 'maintenanceSchedules.id')
            .where('status', 'in', OPEN_TASK_STATUSES),
        ),
      ),
    );
}

export function listDueSchedules(
  database: Database,
  maxDueDate: CalendarDate,
): Promise<MaintenanceSchedule[]> {
  return selectDueSchedules(database, maxDueDate)
    .orderBy('nextDue')
    .orderBy('id')
    .execute();
}

/** Returns undefined when the schedule is no longer due. */
export function lockDueSchedule(
  transaction: Transaction,
  id: string,
  maxDueDate: CalendarDate,
): Promise<MaintenanceSchedule | undefined> {
  return selectDueSchedules(transaction, maxDueDate)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertSchedule(
  database: Database,
  schedule: NewSchedule,
): Promise<MaintenanceSchedule | undefined> {
  return database
    .insertInto('maintenanceSchedules')
    .values(schedule)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(SCHEDULE_COLUMNS)
    .executeTakeFirst();
}

export function updateSchedule(
  database: Database,
  id: string,
  changes: Updateable<Tables['maintenanceSchedules']>,
): Promise<MaintenanceSchedule> {
  return database
    .updateTable('maintenanceSchedules')
    .set(changes)
    .where('id', '=', id)
    .returning(SCHEDULE_COLUMNS)
    .executeTakeFirstOrThrow();
}
