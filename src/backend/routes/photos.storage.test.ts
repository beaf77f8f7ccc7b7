import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rmdir, utimes, writeFile } from 'node:fs/promises';
import { request as requestHttp } from 'node:http';
import path from 'node:path';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createJpeg } from '../../../tests/support/images';
import { listPhotoFiles } from '../../../tests/support/server-data';
import { findPhoto } from '../models/photo.model';
import { createDiskPhotoStore } from '../storage/disk-photo-store';

const JPEG = await createJpeg();
const OTHER_JPEG = await createJpeg({ background: 'red' });

describe('photo files', () => {
  it('keeps the first file when its author repeats the id', async ({
    uploadPhoto,
    admin,
  }) => {
    const { body: photo } = await uploadPhoto(JPEG);

    await uploadPhoto(OTHER_JPEG, { id: photo.id }).expect(200, photo);

    await admin.get(`/photos/${photo.id}`).expect(200, JPEG);
  });

  it('keeps the first file when another user sends the id', async ({
    uploadPhoto,
    postAssessment,
    coordinator,
  }) => {
    const { body: photo } = await uploadPhoto(JPEG);
    const { body: ownAssessment } = await postAssessment({}, coordinator);

    const response = await uploadPhoto(
      OTHER_JPEG,
      { id: photo.id, ownerId: ownAssessment.id },
      coordinator,
    );

    expectError(response, 422, 'id_in_use', ['id']);
    await coordinator.get(`/photos/${photo.id}`).expect(200, JPEG);
  });

  it('keeps one file for five parallel repeats', async ({
    uploadPhoto,
    server,
  }) => {
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => uploadPhoto(JPEG, { id })),
    );

    expect(responses.every(response => response.ok)).toBe(true);
    expect(await listPhotoFiles(server)).toHaveLength(1);
  });

  it('deletes the partial file of an interrupted upload', async ({
    server,
    assessor,
  }) => {
    const request = requestHttp(`${server.url}/photos`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${assessor.accessToken}`,
        'Content-Type': 'multipart/form-data; boundary=part',
      },
    });
    request.write(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
    );
    request.write(JPEG);
    await expect.poll(() => listPhotoFiles(server)).toHaveLength(1);

    await once(request.destroy(), 'error');

    await expect.poll(() => listPhotoFiles(server)).toEqual([]);
  });

  it('returns 503 and stores nothing when the disk is full', async ({
    uploadPhoto,
    server,
    database,
  }) => {
    const id = randomUUID();
    vi.spyOn(server.dependencies.photoStore, 'savePhoto').mockRejectedValueOnce(
      Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }),
    );

    expectError(await uploadPhoto(JPEG, { id }), 503, 'service_unavailable');
    expect(await findPhoto(database, id)).toBeUndefined();
    expect(await listPhotoFiles(server)).toEqual([]);
  });

  it('returns 500, which phones retry, when the upload cannot be written', async ({
    uploadPhoto,
    server,
  }) => {
    const { uploadDirectory } = server.dependencies.photoStore;
    await rmdir(uploadDirectory);
    onTestFinished(() => mkdir(uploadDirectory));

    expectError(await uploadPhoto(JPEG), 500, 'internal_error');
  });

  it('writes a thumbnail to disk on its first request', async ({
    uploadPhoto,
    server,
    admin,
  }) => {
    const { body: photo } = await uploadPhoto(JPEG);

    await admin.get(`/photos/${photo.id}?size=thumbnail`);

    const filePaths = await listPhotoFiles(server);
    expect(filePaths.map(filePath => path.dirname(filePath))).toEqual([
      'originals',
      'thumbnails',
    ]);
  });

  it('deletes only stale uploads at start-up', async ({ server }) => {
    const { photoStore, config } = server.dependencies;
    const stalePath = path.join(photoStore.uploadDirectory, 'stale');
    await writeFile(stalePath, JPEG);
    await utimes(stalePath, 0, 0);
    await writeFile(path.join(photoStore.uploadDirectory, 'recent'), JPEG);

    await createDiskPhotoStore(config.photoDirectory);

    expect(await listPhotoFiles(server)).toEqual([
      path.join('uploads', 'recent'),
    ]);
  });
});
