import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { describe, expect, vi } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { SMALL_JPEG } from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { listPhotoFiles } from '../../../tests/support/server-data';

/** Rewrites the dimensions in the frame header, as a decompression bomb does. */
function setJpegSize(jpeg: Buffer, edgePixels: number): Buffer {
  const copy = Buffer.from(jpeg);
  const heightOffset = copy.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  copy.writeUInt16BE(edgePixels, heightOffset);
  copy.writeUInt16BE(edgePixels, heightOffset + 2);
  return copy;
}

describe('POST /photos', () => {
  it.for([
    ['id', '42'],
    ['id', 'a'.repeat(2000)],
    ['ownerId', `${randomUUID()}\0`],
    ['ownerType', 'asset'],
    ['width', '2147483648'],
    ['height', '0.5'],
    ['lat', 'NaN'],
    ['lng', 'Infinity'],
    ['takenAt', '2025-02-30T00:00:00Z'],
    ['element', 'roof\0'],
    ['revision', '-1'],
    ['taskUpdateId', '42'],
    ['id[999999999]', '1'],
  ] as const)(
    'returns 400 and keeps no file for an invalid %s',
    async ([name, value], { uploadPhoto, server }) => {
      const response = await uploadPhoto(SMALL_JPEG, { [name]: value });

      expectError(response, 400, 'invalid_input', [name]);
      expect(await listPhotoFiles(server)).toEqual([]);
    },
  );

  it.for([
    ['a PDF', Buffer.from('%PDF-1.7\n')],
    [
      'a JPEG that declares 60,000 by 60,000 pixels',
      setJpegSize(SMALL_JPEG, 60_000),
    ],
  ] as const)('returns 400 for %s', async ([, file], { uploadPhoto }) => {
    expectError(await uploadPhoto(file), 400, 'invalid_image', ['file']);
  });

  it.for([
    ['no boundary', 'multipart/form-data', ''],
    ['no closing boundary', 'multipart/form-data; boundary=part', '--part\r\n'],
    [
      '100 parts',
      'multipart/form-data; boundary=part',
      `${'--part\r\nContent-Type: text/plain\r\n\r\n\r\n'.repeat(100)}--part--`,
    ],
  ] as const)(
    'returns 400 for a body with %s',
    async ([, contentType, body], { assessor }) => {
      const response = await assessor
        .post('/photos')
        .type(contentType)
        .send(body);

      expectError(response, 400, 'invalid_input', ['body']);
    },
  );

  it('returns 503, not invalid_image, when it cannot read the upload back', async ({
    uploadPhoto,
  }) => {
    vi.spyOn(fs, 'readFile').mockRejectedValueOnce(
      Object.assign(new Error('too many open files'), { code: 'EMFILE' }),
    );

    expectError(await uploadPhoto(SMALL_JPEG), 503, 'service_unavailable');
  });
});
