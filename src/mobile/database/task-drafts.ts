import type { Timestamp } from '@standfast/domain';
import type { LocalPhoto } from './photos';
import type { TaskReference } from './queue-item';
import type { LocalDatabase } from './tables';

/** The task actions that take text or photos. */
export type TaskNotePurpose =
  | 'comment'
  | 'progress'
  | 'complete'
  | 'decline'
  | 'reopen'
  | 'recall'
  | 'cancel';

export interface TaskDraft {
  /** Becomes the id of the task update. */
  id: string;
  task: TaskReference;
  purpose: TaskNotePurpose;
  text: string;
  photos: LocalPhoto[];
}

export async function upsertTaskDraft(
  database: LocalDatabase,
  draft: TaskDraft,
  now: Date,
): Promise<void> {
  await database
    .replaceInto('task_drafts')
    .values({
      id: draft.id,
      task_id: draft.task.id,
      purpose: draft.purpose,
      content: JSON.stringify(draft),
      updated_at: now.toISOString(),
    })
    .execute();
}

export interface TaskDraftSummary {
  draft: TaskDraft;
  updatedAt: Timestamp;
}

/** Most recently edited first. */
export async function listTaskDrafts(
  database: LocalDatabase,
): Promise<TaskDraftSummary[]> {
  const rows = await database
    .selectFrom('task_drafts')
    .select(['content', 'updated_at'])
    .orderBy('updated_at', 'desc')
    .execute();
  return rows.map(row => ({
    draft: JSON.parse(row.content) as TaskDraft,
    updatedAt: row.updated_at,
  }));
}

export async function deleteTaskDraft(
  database: LocalDatabase,
  draftId: string,
): Promise<void> {
  await database.deleteFrom('task_drafts').where('id', '=', draftId).execute();
}
