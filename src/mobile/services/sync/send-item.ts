import {
  assessmentSchema,
  DEVICE_TIME_HEADER,
  photoInputSchema,
  photoSchema,
  taskReceiptSchema,
  taskUpdateSchema,
  type Assessment,
} from '@standfast/domain';
import type { z } from 'zod';
import type { AttemptResult } from '../../database/queue';
import type {
  AssessmentPayload,
  PhotoPayload,
  QueuedWrite,
  QueueItem,
} from '../../database/queue-item';
import { getErrorCode, isRejection } from '../api/request-errors';
import type { RequestConfig } from '../api/send-request';
import type { SessionResources } from '../session/session-resources';
import { getLocalPhotoPath } from '../photos/photo-files';
import { resolveTaskConflict } from '../tasks/task-conflicts';

/** Enough for a 400 KB photo at 6 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

export interface SendResult extends AttemptResult {
  /** The server's record of a confirmed assessment. */
  assessment?: Assessment;
}

const CONFIRMED: AttemptResult = {
  status: 'confirmed',
  errorCode: null,
};

async function uploadPhoto(
  { userId, device, apiClient }: SessionResources,
  photo: PhotoPayload,
): Promise<SendResult> {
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

/**
 * After a restore, an assessment is sent with the time that the server first gave it.
 * A second correction, by a clock that was reset since, could order a green after a red.
 */
function createAssessmentRequest({
  confirmedCapturedAt,
  ...input
}: AssessmentPayload): Pick<RequestConfig, 'data' | 'headerOverrides'> {
  if (confirmedCapturedAt === undefined) {
    return { data: input };
  }
  return {
    data: { ...input, capturedAt: confirmedCapturedAt },
    headerOverrides: { [DEVICE_TIME_HEADER]: null },
  };
}

async function postAssessment(
  { apiClient }: SessionResources,
  payload: AssessmentPayload,
): Promise<SendResult> {
  const assessment = await apiClient.requestJson(
    {
      method: 'POST',
      url: '/assessments',
      ...createAssessmentRequest(payload),
    },
    assessmentSchema,
  );
  return { ...CONFIRMED, assessment };
}

function sendWrite(
  session: SessionResources,
  write: QueuedWrite,
): Promise<SendResult> {
  async function postPayload(
    url: string,
    responseSchema: z.ZodType,
  ): Promise<SendResult> {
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
): Promise<SendResult> {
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
): Promise<SendResult> {
  return sendOrResolveConflict(session, item).catch((error: unknown) => ({
    status: isRejection(error) ? 'failed' : 'pending',
    errorCode: getErrorCode(error),
  }));
}
