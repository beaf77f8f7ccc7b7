import { MAX_PHOTO_BYTES } from '@standfast/domain';
import { describe, expect, vi } from 'vitest';
import { it } from '../../../../tests/support/fixtures/offline-fixtures';

describe('capturePhotos', () => {
  it('compresses to a long edge of 1600 px at 80% quality', async ({
    phone,
  }) => {
    const { imagePicker, imageResizer } = phone.device;
    const image = await imagePicker.createImage({ width: 1500, height: 2000 });
    imagePicker.cameraResult = { status: 'picked', images: [image] };
    const resizeImage = vi.spyOn(imageResizer, 'resizeImage');

    const { photos } = await phone.capturePhotos('camera');

    expect(resizeImage).toHaveBeenCalledWith(image.uri, {
      longEdgePixels: 1600,
      qualityPercent: 80,
    });
    expect(photos).toMatchObject([{ width: 1200, height: 1600 }]);
  });

  it('stores the file in the documents directory', async ({ phone }) => {
    const { id } = await phone.takePhoto();

    expect(phone.device.documentFiles.listFiles()).toEqual([
      `photos/${phone.session.userId}/${id}.jpg`,
    ]);
  });

  it.for([
    ['camera', 'cancelled', null],
    ['camera', 'denied', 'cameraDenied'],
    ['camera', 'unavailable', 'cameraUnavailable'],
    ['gallery', 'denied', 'galleryDenied'],
    ['gallery', 'unavailable', 'galleryUnavailable'],
  ] as const)(
    'maps the %s status %s to %s',
    async ([source, status, failure], { phone }) => {
      phone.device.imagePicker[`${source}Result`] = { status };

      expect(await phone.capturePhotos(source)).toEqual({
        photos: [],
        failure,
      });
    },
  );

  it('adds no more than maxCount photos', async ({ phone }) => {
    const { imagePicker } = phone.device;
    const image = await imagePicker.createImage();
    imagePicker.galleryResult = {
      status: 'picked',
      images: [image, image, image],
    };

    const { photos, failure } = await phone.capturePhotos('gallery', 2);

    expect(photos).toHaveLength(2);
    expect(failure).toBe('tooMany');
  });

  it('adds the images that follow an unreadable one', async ({ phone }) => {
    const { imagePicker } = phone.device;
    const images = [
      await imagePicker.createImage({ content: Buffer.from('not an image') }),
      await imagePicker.createImage(),
    ];
    imagePicker.galleryResult = { status: 'picked', images };

    const { photos, failure } = await phone.capturePhotos('gallery', 2);

    expect(photos).toHaveLength(1);
    expect(failure).toBe('unreadable');
  });

  it.for([
    [MAX_PHOTO_BYTES, null, 1],
    [MAX_PHOTO_BYTES + 1, 'tooLarge', 0],
  ] as const)(
    'for %i bytes after compression, returns %s and keeps %i files',
    async ([byteCount, expectedFailure, expectedFileCount], { phone }) => {
      const { imagePicker, imageResizer, documentFiles } = phone.device;
      const resizedImage = await imagePicker.createImage({
        content: new Uint8Array(byteCount),
      });
      vi.spyOn(imageResizer, 'resizeImage').mockResolvedValue(resizedImage);

      const { failure } = await phone.capturePhotos('camera');

      expect(failure).toBe(expectedFailure);
      expect(documentFiles.listFiles()).toHaveLength(expectedFileCount);
    },
  );

  it('returns notStored when the file cannot be written', async ({ phone }) => {
    vi.spyOn(phone.device.documentFiles, 'importFile').mockRejectedValue(
      new Error('ENOSPC'),
    );

    expect(await phone.capturePhotos('camera')).toEqual({
      photos: [],
      failure: 'notStored',
    });
  });
});
