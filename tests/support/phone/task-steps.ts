import assert from 'node:assert/strict';
import type { Task, TaskAction } from '@standfast/domain';
import type {
  TaskDraft,
  TaskNotePurpose,
} from '../../../src/mobile/database/task-drafts';
import { findTask } from '../../../src/mobile/database/tasks';
import type { DraftEditor } from '../../../src/mobile/services/drafts/draft-editor';
import {
  queueAssignment,
  queueTransition,
} from '../../../src/mobile/services/tasks/queue-task-writes';
import { openTaskNoteEditor } from '../../../src/mobile/services/tasks/task-notes';
import type { TestPhone } from './test-phone';

/** The task as the phone's screens show it, with the queue overlaid. */
export async function getPhoneTask(
  phone: TestPhone,
  taskId: string,
): Promise<Task> {
  const task = await findTask(phone.session.database, taskId);
  assert(task, `The replica lacks task ${taskId}`);
  return task;
}

export async function performTaskAction(
  phone: TestPhone,
  taskId: string,
  action: TaskAction,
  contractorId?: string | null,
): Promise<void> {
  await queueTransition(phone.session, {
    task: await getPhoneTask(phone, taskId),
    action,
    contractorId,
  });
  await phone.network.waitUntilIdle();
}

export async function assignTask(
  phone: TestPhone,
  taskId: string,
  assigneeId: string | null,
): Promise<void> {
  await queueAssignment(phone.session, {
    task: await getPhoneTask(phone, taskId),
    assigneeId,
  });
  await phone.network.waitUntilIdle();
}

interface TaskNoteContent {
  purpose: TaskNotePurpose;
  text?: string;
  photoCount?: number;
}

export async function fillTaskNote(
  phone: TestPhone,
  taskId: string,
  { purpose, text = '', photoCount = 0 }: TaskNoteContent,
): Promise<DraftEditor<TaskDraft>> {
  const editor = await openTaskNoteEditor(phone.session, { taskId, purpose });
  assert(editor, `The replica lacks task ${taskId}`);
  await editor.updateDraft({ text });
  for (let index = 0; index < photoCount; index++) {
    await editor.addPhoto(await phone.takePhoto());
  }
  return editor;
}

export async function saveTaskNote(
  phone: TestPhone,
  taskId: string,
  content: TaskNoteContent,
): Promise<TaskDraft> {
  const editor = await fillTaskNote(phone, taskId, content);
  await editor.submitDraft();
  await phone.network.waitUntilIdle();
  return editor.store.getState().draft;
}
