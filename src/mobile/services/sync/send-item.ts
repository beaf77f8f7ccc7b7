import {
  assessmentSchema,
  DEVICE_TIME_HEADER,
  photoInputSchema,
  photoSchema,
  taskReceiptSchema,
  taskUpdateSchema,
  type Assessment,
} from '@standfast/domain';
import type { AttemptFailure } from '../../database/queue';
import type {
  AssessmentPayload,
  PhotoPayload,
  QueuedWrite,
} from '../../database/queue-item';
import { getErrorCode, isRejection } from '../api/request-errors';
import type { RequestConfig } from '../api/send-request';
import { getLocalPhotoPath } from '../photos/photo-files';
import type { SessionResources } from '../session/session-resources';

/** Enough for a 400 KB photo at 6 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

export interface Confirmation {
  status: 'confirmed';
  /** The server's record, when the item is an assessment. */
  assessment?: Assessment;
}

export type SendResult = Confirmation | AttemptFailure;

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
  return { status: 'confirmed' };
}

/**
 * After a restore, an assessment is sent with the time that the server first gave it.
 * A second correction, by a clock that was reset since, could order a green after a red.
 */
function createAssessmentRequest({
  confirmedCapturedAt,
  ...input
}: AssessmentPayload): Pick<RequestConfig, 'data' | 'headers'> {
  if (confirmedCapturedAt === undefined) {
    return { data: input };
  }
  return {
    data: { ...input, capturedAt: confirmedCapturedAt },
    headers: { [DEVICE_TIME_HEADER]: null },
  };
}

async function postAssessment(
  { apiClient }: SessionResources,
  payload: AssessmentPayload,
): Promise<Confirmation> {
  const assessment = await apiClient.requestJson(
    {
      method: 'POST',
      url: '/assessments',
      ...createAssessmentRequest(payload),
    },
    assessmentSchema,
  );
  return { status: 'confirmed', assessment };
}

async function postTaskWrite(
  { apiClient }: SessionResources,
  { kind, payload }: Exclude<QueuedWrite, { kind: 'assessment' | 'photo' }>,
): Promise<Confirmation> {
  const url = {
    transition: `/tasks/${payload.taskId}/transition`,
    assignment: `/tasks/${payload.taskId}/assignee`,
    taskUpdate: '/task-updates',
  }[kind];
  await apiClient.requestJson<unknown>(
    { method: 'POST', url, data: payload },
    kind === 'taskUpdate' ? taskUpdateSchema : taskReceiptSchema,
  );
  return { status: 'confirmed' };
}

/** Makes the item's request, and does not change the queue. Never rejects. */
export async function sendItem(
  session: SessionResources,
  item: QueuedWrite,
): Promise<SendResult> {
  try {
    switch (item.kind) {
      case 'assessment':
        return await postAssessment(session, item.payload);
      case 'photo':
        return await uploadPhoto(session, item.payload);
      case 'transition':
      case 'assignment':
      case 'taskUpdate':
        return await postTaskWrite(session, item);
    }
  } catch (error) {
    return {
      status: isRejection(error) ? 'failed' : 'pending',
      errorCode: getErrorCode(error),
    };
  }
}
