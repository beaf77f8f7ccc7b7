import {
  countDaysBetween,
  getTerritoryDate,
  isCompletionPhoto,
  isContractorRole,
  isTaskOpen,
  TASK_HISTORY_RETENTION_DAYS,
  taskHistorySchema,
  type Task,
  type User,
} from '@standfast/domain';
import {
  listPhotos,
  type PhotoEntry,
  type PhotoSummary,
} from '../../database/photos';
import { UNSENT_STATUSES } from '../../database/queue-item';
import { getRecordsById } from '../../database/replica';
import {
  listTaskUpdates,
  type TaskUpdateEntry,
} from '../../database/task-updates';
import type { TerritoryCalendar } from '../../locales/formatters';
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
    const isUnsent = UNSENT_STATUSES.includes(photo.syncStatus);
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

/** A contractor user's replica omits the updates and photos of a task that closed long ago. */
export function isHistoryOmitted(
  task: Task,
  { role }: User,
  { today, utcOffsetMinutes }: TerritoryCalendar,
): boolean {
  const changeDate = getTerritoryDate(task.statusChangedAt, utcOffsetMinutes);
  return (
    isContractorRole(role) &&
    !isTaskOpen(task) &&
    countDaysBetween(changeDate, today) >= TASK_HISTORY_RETENTION_DAYS
  );
}

/** The server's records, then the entries that only the phone has. */
function mergeEntries<Entry extends { id: string }>(
  serverEntries: Entry[],
  localEntries: Entry[],
): Entry[] {
  const serverIds = new Set(serverEntries.map(({ id }) => id));
  return [
    ...serverEntries,
    ...localEntries.filter(({ id }) => !serverIds.has(id)),
  ];
}

/** Replaces `getTaskActivity` when `isHistoryOmitted` is true. */
export async function downloadTaskActivity(
  { apiClient, database, userId }: SessionResources,
  task: Task,
): Promise<TaskActivity> {
  const localUpdates = await listTaskUpdates(database, task.id, userId);
  const localPhotos = await listPhotos(database, [task.id]);
  const { taskUpdates, photos } = await apiClient.requestJson(
    { url: `/tasks/${task.id}/history` },
    taskHistorySchema,
  );
  const serverUpdates = taskUpdates.map((update): TaskUpdateEntry => ({
    ...update,
    syncStatus: 'replicated',
  }));
  const serverPhotos = photos
    .filter(photo => photo.ownerId === task.id)
    .map((photo): PhotoEntry => ({ ...photo, syncStatus: 'replicated' }));
  return buildActivity(task, userId, {
    updates: mergeEntries(serverUpdates, localUpdates),
    photos: mergeEntries(serverPhotos, localPhotos),
    attachedPhotos: photos.filter(photo => photo.ownerId !== task.id),
  });
}
