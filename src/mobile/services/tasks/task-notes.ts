import {
  canReadTask,
  hasPermission,
  listAvailableActions,
  removeInvalidCharacters,
  type Task,
  type User,
} from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import type { QueuedWrite } from '../../database/queue-item';
import {
  deleteTaskDraft,
  listTaskDrafts,
  upsertTaskDraft,
  type TaskDraft,
  type TaskNotePurpose,
} from '../../database/task-drafts';
import { findTask } from '../../database/tasks';
import { createDraftEditor, type DraftEditor } from '../drafts/draft-editor';
import { getAccount } from '../session/account';
import type { UserSession } from '../session/user-session';
import {
  createTransitionWrite,
  getTaskReference,
  queueTaskWrites,
} from './queue-task-writes';

/** When the task has changed or gone since the draft was started, its text and photos become a comment. */
export function resolveNotePurpose(
  { purpose, task: { revision } }: TaskDraft,
  user: User,
  task: Task | null,
): TaskNotePurpose {
  if (
    task?.revision !== revision ||
    !canReadTask(user, task) ||
    purpose === 'comment'
  ) {
    return 'comment';
  }
  const isAvailable =
    purpose === 'progress'
      ? hasPermission(user.role, 'performTasks')
      : listAvailableActions(user, task).includes(purpose);
  return isAvailable ? purpose : 'comment';
}

function createPhotoWrites(
  { id, task, photos }: TaskDraft,
  user: User,
): QueuedWrite[] {
  return photos.map(photo => ({
    kind: 'photo',
    payload: {
      ...photo,
      ownerType: 'task',
      ownerId: task.id,
      lat: null,
      lng: null,
      element: null,
      revision: task.revision,
      taskUpdateId: id,
      authorContractorId: user.contractorId,
    },
  }));
}

/** Null for a comment or a progress update that has no text. */
function createNoteWrite(
  draft: TaskDraft,
  user: User,
  task: Task | null,
  now: Date,
): QueuedWrite | null {
  const { id } = draft;
  const purpose = resolveNotePurpose(draft, user, task);
  // A rejected note would block the task's later items, and could not be edited.
  const text = removeInvalidCharacters(draft.text).trim();
  if (purpose !== 'comment' && purpose !== 'progress') {
    return (
      task && createTransitionWrite({ task, action: purpose, id, text }, now)
    );
  }
  if (text === '') {
    return null;
  }
  return {
    kind: 'taskUpdate',
    payload: {
      id,
      taskId: draft.task.id,
      kind: purpose,
      text,
      revision: draft.task.revision,
      fromStatus: null,
      toStatus: null,
      createdAt: now.toISOString(),
    },
  };
}

async function submitTaskNote(
  session: UserSession,
  draft: TaskDraft,
): Promise<void> {
  const { user } = await getAccount(session);
  const task = await findTask(session.database, draft.task.id);
  const writes = createPhotoWrites(draft, user);
  const noteWrite = createNoteWrite(
    draft,
    user,
    task,
    session.device.clock.now(),
  );
  if (noteWrite) {
    writes.push(noteWrite);
  }
  await queueTaskWrites(session, draft.task, writes, draft.id);
}

export interface TaskNoteTarget {
  taskId: string;
  purpose: TaskNotePurpose;
}

/** Resumes the stored draft, or starts one. Returns null when there is neither a draft nor the task. */
export async function openTaskNoteEditor(
  session: UserSession,
  { taskId, purpose }: TaskNoteTarget,
): Promise<DraftEditor<TaskDraft> | null> {
  const summaries = await listTaskDrafts(session.database);
  const storedDraft = summaries
    .map(({ draft }) => draft)
    .find(draft => draft.task.id === taskId && draft.purpose === purpose);
  const task = await findTask(session.database, taskId);
  const draft =
    storedDraft ??
    (task && {
      id: createUuid(),
      task: getTaskReference(task),
      purpose,
      text: '',
      photos: [],
    });
  return (
    draft &&
    createDraftEditor(
      session,
      { draft, autosaveStatus: storedDraft ? 'saved' : 'untouched' },
      {
        upsertDraft: upsertTaskDraft,
        deleteDraft: deleteTaskDraft,
        submitDraft: submitTaskNote,
      },
    )
  );
}
