import {
  MAX_PHOTO_BYTES,
  PHOTO_LONG_EDGE_PIXELS,
  PHOTO_QUALITY_PERCENT,
} from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import type { LocalPhoto } from '../../database/photos';
import type { LocalImage } from '../../device/images';
import type { SessionResources } from '../session/session-resources';
import { deleteLocalPhotos, getLocalPhotoPath } from './photo-files';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoFailure =
  | `${PhotoSource}Denied`
  | `${PhotoSource}Unavailable`
  | 'unreadable'
  | 'tooLarge'
  | 'tooMany'
  | 'notStored';

/** Compresses `image` and copies it from its temporary file into the documents directory. */
async function importPhoto(
  session: SessionResources,
  image: LocalImage,
): Promise<{ photo: LocalPhoto } | { failure: PhotoFailure }> {
  const { imageResizer, documentFiles, clock } = session.device;
  const resized = await imageResizer
    .resizeImage(image.uri, {
      longEdgePixels: PHOTO_LONG_EDGE_PIXELS,
      qualityPercent: PHOTO_QUALITY_PERCENT,
    })
    .catch(() => null);
  if (resized === null) {
    return { failure: 'unreadable' };
  }

  const id = createUuid();
  const byteCount = await documentFiles
    .importFile(resized.uri, getLocalPhotoPath(session.userId, id))
    .catch(() => null);
  if (byteCount === null) {
    return { failure: 'notStored' };
  }
  if (byteCount > MAX_PHOTO_BYTES) {
    await deleteLocalPhotos(session, [id]);
    return { failure: 'tooLarge' };
  }

  const { width, height } = resized;
  return {
    photo: { id, width, height, byteCount, takenAt: clock.now().toISOString() },
  };
}

interface CaptureOptions {
  source: PhotoSource;
  maxCount: number;
  /** Called as soon as each photo is stored. */
  onPhoto: (photo: LocalPhoto) => Promise<void>;
}

/** A failure with one image does not prevent the others from being added. */
export async function capturePhotos(
  session: SessionResources,
  { source, maxCount, onPhoto }: CaptureOptions,
): Promise<PhotoFailure | null> {
  const { imagePicker } = session.device;
  const selection = await (source === 'camera'
    ? imagePicker.takePhoto()
    : imagePicker.pickFromGallery(maxCount));
  if (selection.status === 'cancelled') {
    return null;
  }
  if (selection.status !== 'picked') {
    return selection.status === 'denied'
      ? `${source}Denied`
      : `${source}Unavailable`;
  }

  let failure: PhotoFailure | null =
    selection.images.length > maxCount ? 'tooMany' : null;
  for (const image of selection.images.slice(0, maxCount)) {
    const result = await importPhoto(session, image);
    if ('photo' in result) {
      await onPhoto(result.photo);
    } else {
      failure = result.failure;
    }
  }
  return failure;
}
