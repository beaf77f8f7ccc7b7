import {
  assessmentSchema,
  photoInputSchema,
  photoSchema,
} from '@standfast/domain';
import type { AttemptResult } from '../../database/queue';
import type { PhotoPayload, QueueItem } from '../../database/queue-item';
import { getErrorCode, isRejection } from '../api/request-errors';
import type { SessionResources } from '../auth/session-resources';
import { getLocalPhotoPath } from '../photos/photo-files';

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

/** Never rejects: every outcome is the item's next status. */
export async function sendItem(
  session: SessionResources,
  item: QueueItem,
): Promise<AttemptResult> {
  try {
    switch (item.kind) {
      case 'assessment':
        await session.apiClient.requestJson(
          { method: 'POST', url: '/assessments', data: item.payload },
          assessmentSchema,
        );
        return CONFIRMED;
      case 'photo':
        return await uploadPhoto(session, item.payload);
    }
  } catch (error) {
    return {
      status: isRejection(error) ? 'failed' : 'pending',
      errorCode: getErrorCode(error),
    };
  }
}
