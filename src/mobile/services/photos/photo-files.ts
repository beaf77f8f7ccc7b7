import type { PhotoSize } from '@standfast/domain';
import type { SessionResources } from '../session/session-resources';

function getUserDirectory(userId: string): string {
  return `photos/${userId}`;
}

/** The path in `documentFiles` of a photo that was taken on this phone. */
export function getLocalPhotoPath(userId: string, photoId: string): string {
  return `${getUserDirectory(userId)}/${photoId}.jpg`;
}

/** Returns the URI of a file on the phone, after downloading the photo if there is none. */
export async function getPhotoUri(
  { userId, device, apiClient }: SessionResources,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const cachePath = `${getUserDirectory(userId)}/${photoId}-${size}.jpg`;
  const existingUri =
    (await device.documentFiles.findFileUri(
      getLocalPhotoPath(userId, photoId),
    )) ?? (await device.cacheFiles.findFileUri(cachePath));
  if (existingUri !== null) {
    return existingUri;
  }
  const bytes = await apiClient.downloadImage(
    `/photos/${photoId}?size=${size}`,
  );
  await device.cacheFiles.writeFile(cachePath, bytes);
  const downloadedUri = await device.cacheFiles.findFileUri(cachePath);
  if (downloadedUri === null) {
    throw new Error(
      `Cache file ${cachePath} does not exist after it was written`,
    );
  }
  return downloadedUri;
}

export async function deleteLocalPhotos(
  { userId, device }: SessionResources,
  photoIds: string[],
): Promise<void> {
  for (const photoId of photoIds) {
    await device.documentFiles.deletePath(getLocalPhotoPath(userId, photoId));
  }
}

export async function deleteUserPhotos({
  userId,
  device,
}: SessionResources): Promise<void> {
  await device.documentFiles.deletePath(getUserDirectory(userId));
}

export async function deleteCachedPhotos({
  userId,
  device,
}: SessionResources): Promise<void> {
  await device.cacheFiles.deletePath(getUserDirectory(userId));
}
