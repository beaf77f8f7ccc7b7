import { randomUUID } from 'node:crypto';
import {
  correctDeviceTimestamp,
  MAX_ASSESSMENT_PHOTO_COUNTS,
  type Photo,
  type PhotoInput,
  type PhotoSize,
  type RequestTimes,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import { lockAssessment } from '../models/assessment.model';
import {
  findPhoto,
  findVisiblePhotoFile,
  insertPhoto,
  listOwnerPhotoIds,
  type NewPhoto,
} from '../models/photo.model';
import { lockTask } from '../models/task.model';
import { requireGovernmentRecord } from '../security/authorization';
import { validateImage } from '../storage/image';
import { findAttribution } from '../tasks/task-access';

const MAX_TASK_PHOTO_COUNT = 200;

export interface PhotoUpload extends PhotoInput {
  /** A file in `PhotoStore.uploadDirectory`. */
  uploadPath: string;
}

export async function getPhotoFile(
  { database, photoStore }: Dependencies,
  actor: User,
  id: string,
  size: PhotoSize,
): Promise<{ contentType: string; content: Buffer }> {
  const { storageKey, contentType } = requireRecord(
    await findVisiblePhotoFile(database, actor, id),
  );
  return { contentType, content: await photoStore.readPhoto(storageKey, size) };
}

interface OwnerConstraints {
  maxPhotoCount: number;
  /** The columns of the photo that its owner determines. */
  columns: Partial<NewPhoto>;
}

/** Locks the photo's owner and checks that `actor` can add to it. */
async function lockPhotoOwner(
  transaction: Transaction,
  actor: User,
  { ownerType, ownerId, element, revision = null }: NewPhoto,
): Promise<OwnerConstraints> {
  if (ownerType === 'task') {
    const task = await lockTask(transaction, ownerId);
    const attribution = requireRecord(
      task && (await findAttribution(transaction, actor, task, revision)),
      'ownerId',
    );
    return {
      maxPhotoCount: MAX_TASK_PHOTO_COUNT,
      columns: { ...attribution, element: null },
    };
  }

  const { assessorId, type } = requireGovernmentRecord(
    actor,
    await lockAssessment(transaction, ownerId),
    'ownerId',
  );
  if (assessorId !== actor.id) {
    throw ApiError.fromFields('forbidden', {
      ownerId: 'only the author of the assessment can add photos',
    });
  }
  return {
    maxPhotoCount: MAX_ASSESSMENT_PHOTO_COUNTS[type],
    columns: {
      element: type === 'detailed' ? element : null,
      revision: null,
      taskUpdateId: null,
    },
  };
}

async function attachPhoto(
  transaction: Transaction,
  actor: User,
  photo: NewPhoto,
): Promise<CreateResult<Photo>> {
  const { maxPhotoCount, columns } = await lockPhotoOwner(
    transaction,
    actor,
    photo,
  );
  const record = await insertPhoto(transaction, { ...photo, ...columns });
  if (!record) {
    const stored = await findPhoto(transaction, photo.id);
    return resolveRepeat(stored?.authorId === actor.id ? stored : undefined);
  }
  // Checked after the insert so that a repeat is never rejected; throwing rolls it back.
  const photoIds = await listOwnerPhotoIds(
    transaction,
    photo.ownerType,
    photo.ownerId,
  );
  if (photoIds.length > maxPhotoCount) {
    throw ApiError.fromFields('photo_limit_reached', {
      ownerId: `the ${photo.ownerType} already has ${maxPhotoCount} photos`,
    });
  }
  return { record, isCreated: true };
}

/** Makes the file durable before its row commits, so a confirmed photo is never missing. */
export async function createPhoto(
  { database, photoStore }: Dependencies,
  actor: User,
  { uploadPath, ...input }: PhotoUpload,
  requestTimes: RequestTimes,
): Promise<CreateResult<Photo>> {
  const { format } = await validateImage(uploadPath);
  const photo: NewPhoto = {
    ...input,
    authorId: actor.id,
    // Unique per request, so that no reuse of `input.id` overwrites a stored file.
    storageKey: `${randomUUID()}.${format}`,
    contentType: `image/${format}`,
    takenAt: correctDeviceTimestamp(input.takenAt, requestTimes).timestamp,
    deviceTakenAt: input.takenAt,
    isGovernmentOnly: false,
  };

  let result: CreateResult<Photo> | undefined;
  try {
    await photoStore.savePhoto(photo.storageKey, uploadPath);
    return await runInTransaction(database, async transaction => {
      result = await attachPhoto(transaction, actor, photo);
      return result;
    });
  } finally {
    // A COMMIT whose connection fails may have succeeded, so the file is kept then too.
    if (!result?.isCreated) {
      await photoStore.deletePhoto(photo.storageKey);
    }
  }
}
