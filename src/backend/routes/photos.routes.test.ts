import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES, photoSchema } from '@standfast/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createImage, createJpeg } from '../../../tests/support/images';
import { listPhotoFiles } from '../../../tests/support/server-data';

const JPEG = await createJpeg();

describe('POST /photos', () => {
  it('stores the photo with the caller as its author', async ({
    uploadPhoto,
    assessment,
  }) => {
    const response = await uploadPhoto(JPEG, { lat: -12.4, lng: 130.8 });

    expect(response.status).toBe(201);
    expect(photoSchema.strict().parse(response.body)).toMatchObject({
      ownerId: assessment.id,
      authorId: assessment.assessorId,
      lat: -12.4,
      lng: 130.8,
    });
  });

  it("corrects takenAt for the error of the phone's clock", async ({
    uploadPhoto,
    server,
  }) => {
    server.clock.setTime('2025-03-10T12:00:00Z');

    const response = await uploadPhoto(JPEG, {
      takenAt: '2025-03-10T08:00:00Z',
    }).set('X-Device-Time', '2025-03-10T09:00:00Z');

    expect(response.body.takenAt).toBe('2025-03-10T11:00:00.000Z');
  });

  it('accepts a file of exactly 15 MB', async ({ uploadPhoto }) => {
    await uploadPhoto(Buffer.concat([JPEG], MAX_PHOTO_BYTES)).expect(201);
  });

  it.for([MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES])(
    'returns 413 and keeps no file for %i bytes',
    async (byteCount, { uploadPhoto, server }) => {
      const response = await uploadPhoto(Buffer.concat([JPEG], byteCount));

      expectError(response, 413, 'photo_too_large', ['file']);
      expect(await listPhotoFiles(server)).toEqual([]);
    },
  );

  it.for([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['a truncated JPEG', () => JPEG.subarray(0, JPEG.length - 100)],
    ['JPEG markers around no image', () => Buffer.from('ffd8ffd9', 'hex')],
    ['a GIF', () => createImage('gif')],
    ['64 megapixels', () => createJpeg({ width: 8000, height: 8000 })],
  ] as const)(
    'returns 400 and keeps no file for %s',
    async ([, createFile], { uploadPhoto, server }) => {
      const response = await uploadPhoto(await createFile());

      expectError(response, 400, 'invalid_image', ['file']);
      expect(await listPhotoFiles(server)).toEqual([]);
    },
  );

  it('returns 400 without a file', async ({ uploadPhoto }) => {
    expectError(await uploadPhoto(null), 400, 'invalid_input', ['file']);
  });

  it('returns 404 for an unknown assessment', async ({ uploadPhoto }) => {
    const response = await uploadPhoto(JPEG, { ownerId: randomUUID() });

    expectError(response, 404, 'not_found', ['ownerId']);
  });

  it("returns 403 and keeps no file for another user's assessment", async ({
    uploadPhoto,
    server,
    coordinator,
  }) => {
    const response = await uploadPhoto(JPEG, {}, coordinator);

    expectError(response, 403, 'forbidden', ['ownerId']);
    expect(await listPhotoFiles(server)).toEqual([]);
  });

  it('accepts 10 of 12 parallel photos of one assessment', async ({
    uploadPhoto,
    server,
  }) => {
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => uploadPhoto(JPEG)),
    );

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['photo_limit_reached', 'photo_limit_reached']);
    expect(await listPhotoFiles(server)).toHaveLength(10);
  });

  it('returns 200 for a repeat at the photo limit', async ({ uploadPhoto }) => {
    const { body: photo } = await uploadPhoto(JPEG);
    await Promise.all(Array.from({ length: 9 }, () => uploadPhoto(JPEG)));

    await uploadPhoto(JPEG, { id: photo.id }).expect(200, photo);
  });
});

describe('GET /photos/:id', () => {
  it.for(['jpeg', 'png', 'webp'] as const)(
    'returns an uploaded %s file unchanged, with its content type',
    async (format, { uploadPhoto, admin }) => {
      const file = await createImage(format);
      const { body: photo } = await uploadPhoto(file);

      const response = await admin.get(`/photos/${photo.id}`);

      expect(response.type).toBe(`image/${format}`);
      expect(response.body).toEqual(file);
    },
  );

  it('forbids HTTP caches to store the photo', async ({
    uploadPhoto,
    admin,
  }) => {
    const { body: photo } = await uploadPhoto(JPEG);

    await admin.get(`/photos/${photo.id}`).expect('Cache-Control', 'no-store');
  });

  it('returns a thumbnail with a long edge of 400 pixels', async ({
    uploadPhoto,
    admin,
  }) => {
    const { body: photo } = await uploadPhoto(JPEG);

    const response = await admin.get(`/photos/${photo.id}?size=thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 300,
    });
  });
});
