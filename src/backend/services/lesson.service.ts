import type {
  Lesson,
  LessonInput,
  LessonListQuery,
  LessonPatch,
  ListPage,
  User,
} from '@standfast/domain';
import { requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import { findEvent } from '../models/event.model';
import {
  findLesson,
  insertLesson,
  readLessonPage,
  updateLesson,
} from '../models/lesson.model';

export function listLessons(
  { database }: Dependencies,
  query: LessonListQuery,
): Promise<ListPage<Lesson>> {
  return readLessonPage(database, query);
}

export async function getLesson(
  { database }: Dependencies,
  id: string,
): Promise<Lesson> {
  return requireRecord(await findLesson(database, id));
}

/** A closed event accepts lessons, because most are recorded in the review that follows it. */
export function createLesson(
  { database, clock }: Dependencies,
  actor: User,
  input: LessonInput,
): Promise<CreateResult<Lesson>> {
  return runInTransaction(database, async transaction => {
    requireRecord(await findEvent(transaction, input.eventId), 'eventId');
    const record = await insertLesson(transaction, {
      ...input,
      authorId: actor.id,
      createdAt: clock.now().toISOString(),
    });
    if (record) {
      return { record, isCreated: true };
    }
    const stored = await findLesson(transaction, input.id);
    return resolveRepeat(stored?.authorId === actor.id ? stored : undefined);
  });
}

export function editLesson(
  dependencies: Dependencies,
  id: string,
  patch: LessonPatch,
): Promise<Lesson> {
  if (Object.keys(patch).length === 0) {
    return getLesson(dependencies, id);
  }
  return runInTransaction(dependencies.database, async transaction =>
    requireRecord(await updateLesson(transaction, id, patch)),
  );
}
