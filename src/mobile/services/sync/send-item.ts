import {
  assessmentSchema,
  photoInputSchema,
  photoSchema,
  taskReceiptSchema,
  taskUpdateSchema,
} from '@standfast/domain';
import type { z } from 'zod';
import {
  advancePreviousRatedAt,
  type AttemptResult,
} from '../../database/queue';
import type {
  AssessmentPayload,
  PhotoPayload,
  QueuedWrite,
  QueueItem,
} from '../../database/queue-item';
import { getErrorCode, isRejection } from '../api/request-errors';
import type { SessionResources } from '../auth/session-resources';
import { getLocalPhotoPath } from '../photos/photo-files';
import { resolveTaskConflict } from '../tasks/task-conflicts';

/** Enough for a 400 KB photo at 6 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

const CONFIRMED: AttemptResult = { status: 'confirmed', errorCode: null };

async function uploadPhoto(
  { userId, device, apiClient }: SessionResources,
  photo: PhotoPayload,
): Promise<AttemptResult> {
  const path = getLocalPhotoPath(userId, photo.id);
  if ((await device.documentFiles.findFileUri(path)) === null) {
    return { status: 'failed', errorCode: 'photo_file_missing' };
  }

  const form = new FormData();
  for (const name of photoInputSchema.keyof().options) {
    if (photo[name] !== null) {
      form.append(name, String(photo[name]));
    }
  }
  form.append('file', await device.documentFiles.createUploadPart(path));

  await apiClient.requestJson(
    {
      method: 'POST',
      url: '/photos',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
    photoSchema,
  );
  return CONFIRMED;
}

async function postAssessment(
  { apiClient, database }: SessionResources,
  payload: AssessmentPayload,
): Promise<AttemptResult> {
  const assessment = await apiClient.requestJson(
    { method: 'POST', url: '/assessments', data: payload },
    assessmentSchema,
  );
  await advancePreviousRatedAt(database, assessment);
  return CONFIRMED;
}

function sendWrite(
  session: SessionResources,
  write: QueuedWrite,
): Promise<AttemptResult> {
  async function postPayload(
    url: string,
    responseSchema: z.ZodType,
  ): Promise<AttemptResult> {
    await session.apiClient.requestJson(
      { method: 'POST', url, data: write.payload },
      responseSchema,
    );
    return CONFIRMED;
  }

  switch (write.kind) {
    case 'assessment':
      return postAssessment(session, write.payload);
    case 'transition':
      return postPayload(
        `/tasks/${write.payload.taskId}/transition`,
        taskReceiptSchema,
      );
    case 'assignment':
      return postPayload(
        `/tasks/${write.payload.taskId}/assignee`,
        taskReceiptSchema,
      );
    case 'taskUpdate':
      return postPayload('/task-updates', taskUpdateSchema);
    case 'photo':
      return uploadPhoto(session, write.payload);
  }
}

async function sendOrResolveConflict(
  session: SessionResources,
  item: QueueItem,
): Promise<AttemptResult> {
  try {
    return await sendWrite(session, item);
  } catch (error) {
    if (getErrorCode(error) !== 'task_conflict') {
      throw error;
    }
    const comment = await resolveTaskConflict(session, item);
    return comment ? sendWrite(session, comment) : CONFIRMED;
  }
}

/** Never rejects: every outcome is the item's next status. */
export function sendItem(
  session: SessionResources,
  item: QueueItem,
): Promise<AttemptResult> {
  return sendOrResolveConflict(session, item).catch((error: unknown) => ({
    status: isRejection(error) ? 'failed' : 'pending',
    errorCode: getErrorCode(error),
  }));
}
