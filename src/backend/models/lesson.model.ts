import type {
  Lesson,
  LessonListQuery,
  LessonPatch,
  ListPage,
} from '@standfast/domain';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { readListPage } from './list-page';

export const LESSON_COLUMNS = [
  'id',
  'changeSequence',
  'eventId',
  'authorId',
  'category',
  'text',
  'createdAt',
] as const;

function selectLessons(
  database: Database,
): SelectQueryBuilder<Tables, 'lessons', Lesson> {
  return database.selectFrom('lessons').select(LESSON_COLUMNS);
}

export function findLesson(
  database: Database,
  id: string,
): Promise<Lesson | undefined> {
  return selectLessons(database).where('id', '=', id).executeTakeFirst();
}

export function readLessonPage(
  database: Database,
  { eventId, cursor }: LessonListQuery,
): Promise<ListPage<Lesson>> {
  const query = selectLessons(database);
  return readListPage(
    eventId === undefined ? query : query.where('eventId', '=', eventId),
    cursor,
  );
}

/** Returns undefined when the id exists. */
export function insertLesson(
  database: Database,
  lesson: Insertable<Tables['lessons']>,
): Promise<Lesson | undefined> {
  return database
    .insertInto('lessons')
    .values(lesson)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(LESSON_COLUMNS)
    .executeTakeFirst();
}

/** Returns undefined when the id does not exist. */
export function updateLesson(
  database: Database,
  id: string,
  changes: LessonPatch,
): Promise<Lesson | undefined> {
  return database
    .updateTable('lessons')
    .set(changes)
    .where('id', '=', id)
    .returning(LESSON_COLUMNS)
    .executeTakeFirst();
}
