import type { Photo, TaskHistory, TaskUpdate } from '@standfast/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { PHOTO_COLUMNS } from './photo.model';
import { TASK_UPDATE_COLUMNS } from './task-update.model';
import {
  matchVisibleTaskPhotos,
  matchVisibleTaskUpdates,
  type Condition,
  type Reader,
} from './visibility';

export function selectVisibleTaskUpdates(
  database: Database,
  reader: Reader,
  taskFilter: Condition,
): SelectQueryBuilder<Tables, 'taskUpdates', TaskUpdate> {
  return database
    .selectFrom('taskUpdates')
    .select(TASK_UPDATE_COLUMNS)
    .where(matchVisibleTaskUpdates(reader, taskFilter));
}

export function selectVisibleTaskPhotos(
  database: Database,
  reader: Reader,
  taskFilter: Condition,
): SelectQueryBuilder<Tables, 'photos', Photo> {
  return database
    .selectFrom('photos')
    .select(PHOTO_COLUMNS)
    .where(matchVisibleTaskPhotos(reader, taskFilter));
}

export function listTaskPhotos(
  database: Database,
  reader: Reader,
  taskId: string,
): Promise<Photo[]> {
  return selectVisibleTaskPhotos(database, reader, sql`tasks.id = ${taskId}`)
    .orderBy('changeSequence')
    .execute();
}

/** Both lists are in order of arrival. */
export async function readTaskHistory(
  snapshot: Transaction,
  reader: Reader,
  taskId: string,
): Promise<TaskHistory> {
  const taskUpdates = await selectVisibleTaskUpdates(
    snapshot,
    reader,
    sql`tasks.id = ${taskId}`,
  )
    .orderBy('changeSequence')
    .execute();
  return {
    taskUpdates,
    photos: await listTaskPhotos(snapshot, reader, taskId),
  };
}
