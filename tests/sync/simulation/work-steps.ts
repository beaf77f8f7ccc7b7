import { randomUUID } from 'node:crypto';
import {
  canAssignTask,
  hasPermission,
  isContractorRole,
  listAvailableActions,
  RATINGS,
  TASK_TRANSITIONS,
  type Task,
  type TaskAction,
} from '@standfast/domain';
import type { LocalPhoto } from '../../../src/mobile/database/photos';
import { findTask } from '../../../src/mobile/database/tasks';
import { retryFailedItem } from '../../../src/mobile/services/sync/queue-actions';
import {
  queueAssignment,
  queueTransition,
} from '../../../src/mobile/services/tasks/queue-task-writes';
import { createJpeg } from '../../support/images';
import { fillTaskNote } from '../../support/phone/task-steps';
import type { TestPhone } from '../../support/phone/test-phone';
import { getUser, type SavedWrite, type Simulation } from './simulation';

const PHOTO_SIZE = { width: 16, height: 12 };
const JPEG = await createJpeg(PHOTO_SIZE);

/** Decoders ignore what follows the image, so the id makes each file unique. */
export function getPhotoContent(photoId: string): Buffer {
  return Buffer.concat([JPEG, Buffer.from(photoId)]);
}

function recordWrite(
  simulation: Simulation,
  phone: TestPhone,
  kind: SavedWrite['kind'],
  id: string,
  expectedFields: SavedWrite['expectedFields'],
): void {
  const author = getUser(simulation, phone);
  simulation.savedWrites.push({ id, kind, phone, author, expectedFields });
}

function createText({ savedWrites }: Simulation): string {
  return `Site note ${savedWrites.length}`;
}

async function savePhoto(
  simulation: Simulation,
  phone: TestPhone,
  ownerId: string,
): Promise<LocalPhoto> {
  const id = randomUUID();
  const content = getPhotoContent(id);
  await phone.device.documentFiles.writeFile(phone.getPhotoPath(id), content);
  recordWrite(simulation, phone, 'photo', id, { ownerId });
  const takenAt = phone.device.clock.now().toISOString();
  return { id, ...PHOTO_SIZE, byteCount: content.length, takenAt };
}

export async function saveAssessment(
  simulation: Simulation,
  phone: TestPhone,
  assetId = simulation.random.helpers.arrayElement(simulation.assetIds),
): Promise<void> {
  const { helpers, datatype } = simulation.random;
  const answers = {
    assetId,
    rating: helpers.arrayElement(RATINGS),
    note: createText(simulation),
  };
  const eventId = helpers.arrayElement(simulation.eventIds);
  const hasPhoto = datatype.boolean(0.3);

  const editor = await phone.fillDraft({ ...answers, eventId });
  const { id } = editor.store.getState().draft;
  if (hasPhoto) {
    await editor.addPhoto(await savePhoto(simulation, phone, id));
  }
  await editor.submitDraft();
  recordWrite(simulation, phone, 'assessment', id, answers);
  await phone.network.waitUntilIdle();
}

async function saveNote(
  simulation: Simulation,
  phone: TestPhone,
  { id: taskId }: Task,
  purpose: 'comment' | 'progress' | 'complete',
): Promise<void> {
  const text = createText(simulation);
  const editor = await fillTaskNote(phone, taskId, { purpose, text });
  if (purpose !== 'comment') {
    await editor.addPhoto(await savePhoto(simulation, phone, taskId));
  }
  await editor.submitDraft();
  const { id } = editor.store.getState().draft;
  recordWrite(simulation, phone, 'note', id, { taskId, text });
}

async function saveTransition(
  simulation: Simulation,
  phone: TestPhone,
  task: Task,
  action: TaskAction,
): Promise<void> {
  if (action === 'complete') {
    return saveNote(simulation, phone, task, action);
  }
  const id = randomUUID();
  const text = createText(simulation);
  const contractorId = simulation.random.helpers.arrayElement(
    simulation.contractorIds,
  );
  await queueTransition(phone.session, {
    task,
    action,
    id,
    text,
    contractorId,
  });
  const { toStatus } = TASK_TRANSITIONS[action];
  recordWrite(simulation, phone, 'note', id, {
    taskId: task.id,
    text,
    toStatus,
  });

  const changedTask = await findTask(phone.session.database, task.id);
  if (action === 'recall' && changedTask?.status === 'draft') {
    await saveTransition(simulation, phone, changedTask, 'allocate');
  }
}

async function saveAssignment(
  simulation: Simulation,
  phone: TestPhone,
  task: Task,
): Promise<void> {
  const { id: assigneeId } = simulation.random.helpers.arrayElement(
    simulation.users.filter(user => user.contractorId === task.contractorId),
  );
  const id = randomUUID();
  await queueAssignment(phone.session, { id, task, assigneeId });
  recordWrite(simulation, phone, 'assignment', id, {
    taskId: task.id,
    assigneeId,
  });
}

/** Performs one of the writes that the phone's screens would offer its user. */
export async function saveWork(
  simulation: Simulation,
  phone: TestPhone,
): Promise<void> {
  const user = getUser(simulation, phone);
  const options: { weight: number; value: () => Promise<void> }[] = [];
  const addOption = (weight: number, value: () => Promise<void>) =>
    options.push({ weight, value });

  if (hasPermission(user.role, 'createAssessments')) {
    addOption(16, () => saveAssessment(simulation, phone));
  }
  for (const taskId of simulation.taskIds) {
    const task = await findTask(phone.session.database, taskId);
    if (!task) {
      continue;
    }
    const purpose = isContractorRole(user.role) ? 'progress' : 'comment';
    addOption(2, () => saveNote(simulation, phone, task, purpose));
    for (const action of listAvailableActions(user, task)) {
      addOption(action === 'cancel' ? 1 : 10, () =>
        saveTransition(simulation, phone, task, action),
      );
    }
    if (canAssignTask(user, task)) {
      addOption(4, () => saveAssignment(simulation, phone, task));
    }
  }
  if (options.length > 0) {
    await simulation.random.helpers.weightedArrayElement(options)();
  }
}

export async function moveRejectedAssessments(
  { eventIds: [, eventId] }: Simulation,
  phone: TestPhone,
): Promise<void> {
  for (const entry of await phone.listQueue()) {
    if (entry.kind === 'assessment' && entry.errorCode === 'event_closed') {
      await retryFailedItem(phone.session, {
        kind: 'assessment',
        payload: { ...entry.payload, eventId },
      });
    }
  }
}
