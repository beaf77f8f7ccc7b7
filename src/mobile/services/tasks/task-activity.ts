import {
  isCompletionPhoto,
  taskHistorySchema,
  type Task,
} from '@standfast/domain';
import {
  listPhotos,
  type PhotoEntry,
  type PhotoSummary,
} from '../../database/photos';
import { getRecordsById } from '../../database/replica';
import {
  listTaskUpdates,
  type TaskUpdateEntry,
} from '../../database/task-updates';
import type { SessionResources } from '../session/session-resources';

export interface ActivityEntry extends Omit<TaskUpdateEntry, 'kind'> {
  kind: TaskUpdateEntry['kind'] | 'scheduledCreation';
  photos: PhotoSummary[];
}

export interface TaskActivity {
  /** Newest first. */
  entries: ActivityEntry[];
  attachedPhotos: PhotoSummary[];
  completionPhotos: PhotoSummary[];
}

/** The entry for photos that were added without text, or whose update has not arrived. */
function createPhotoEntry(photo: PhotoEntry, userId: string): ActivityEntry {
  return {
    id: photo.taskUpdateId ?? photo.id,
    taskId: photo.ownerId,
    authorId: photo.authorId ?? userId,
    kind: 'comment',
    fromStatus: null,
    toStatus: null,
    text: '',
    contractorId: photo.authorContractorId,
    assigneeId: null,
    createdAt: photo.takenAt,
    isTimeUncertain: false,
    syncStatus: photo.syncStatus,
    photos: [],
  };
}

/** The first entry of a maintenance task. The server stores no update for its creation. */
function createScheduleEntry(task: Task): ActivityEntry {
  return {
    id: task.id,
    taskId: task.id,
    authorId: null,
    kind: 'scheduledCreation',
    fromStatus: null,
    toStatus: null,
    text: '',
    contractorId: null,
    assigneeId: null,
    createdAt: task.createdAt,
    isTimeUncertain: false,
    syncStatus: 'replicated',
    photos: [],
  };
}

interface TaskRecords {
  updates: TaskUpdateEntry[];
  photos: PhotoEntry[];
  attachedPhotos: PhotoSummary[];
}

function buildActivity(
  task: Task,
  userId: string,
  { updates, photos, attachedPhotos }: TaskRecords,
): TaskActivity {
  const entriesById = new Map(
    updates.map((update): [string, ActivityEntry] => [
      update.id,
      { ...update, photos: [] },
    ]),
  );
  for (const photo of photos) {
    const entry =
      entriesById.get(photo.taskUpdateId ?? photo.id) ??
      createPhotoEntry(photo, userId);
    const isUnsent =
      photo.syncStatus === 'pending' || photo.syncStatus === 'failed';
    entriesById.set(entry.id, {
      ...entry,
      syncStatus:
        isUnsent && entry.syncStatus !== 'failed'
          ? photo.syncStatus
          : entry.syncStatus,
      photos: [...entry.photos, photo],
    });
  }
  const entries = [...entriesById.values()]
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .reverse();
  return {
    entries:
      task.scheduleId === null
        ? entries
        : [...entries, createScheduleEntry(task)],
    attachedPhotos,
    completionPhotos: photos
      .filter(photo => isCompletionPhoto(photo, task))
      .reverse(),
  };
}

export async function getTaskActivity(
  { database, userId }: SessionResources,
  task: Task,
): Promise<TaskActivity> {
  const attachedPhotosById = await getRecordsById(
    database,
    'photos',
    task.attachedPhotoIds,
  );
  return buildActivity(task, userId, {
    updates: await listTaskUpdates(database, task.id, userId),
    photos: await listPhotos(database, [task.id]),
    attachedPhotos: [...attachedPhotosById.values()],
  });
}

/** For an old task, whose history a contractor's replica omits. */
export async function downloadTaskActivity(
  { apiClient, userId }: SessionResources,
  task: Task,
): Promise<TaskActivity> {
  const { taskUpdates, photos } = await apiClient.requestJson(
    { url: `/tasks/${task.id}/history` },
    taskHistorySchema,
  );
  return buildActivity(task, userId, {
    updates: taskUpdates.map(update => ({
      ...update,
      syncStatus: 'replicated',
    })),
    photos: photos
      .filter(photo => photo.ownerId === task.id)
      .map(photo => ({ ...photo, syncStatus: 'replicated' })),
    attachedPhotos: photos.filter(photo => photo.ownerId !== task.id),
  });
}
