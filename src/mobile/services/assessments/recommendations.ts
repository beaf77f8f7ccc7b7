import type { Assessment, Task, TaskInput } from '@standfast/domain';
import { createRecord, performRecordAction } from '../api/online-writes';
import { isRejection } from '../api/request-errors';
import type { UserSession } from '../session/user-session';

/** A rejection means that another user converted the action or voided its assessment, so the replica is outdated. */
async function syncOnRejection<Result>(
  session: UserSession,
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (isRejection(error)) {
      void session.syncEngine.requestSync();
    }
    throw error;
  }
}

export function createActionTask(
  session: UserSession,
  input: TaskInput,
): Promise<Task> {
  return syncOnRejection(session, createRecord(session, 'tasks', input));
}

export function markAssessmentReviewed(
  session: UserSession,
  assessmentId: string,
): Promise<Assessment> {
  return syncOnRejection(
    session,
    performRecordAction(session, 'assessments', assessmentId, 'review'),
  );
}
