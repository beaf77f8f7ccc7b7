import fs from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { it } from '../support/fixtures/sync-fixtures';
import { createJpeg } from '../support/images';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { listPhotoFiles } from '../support/server-data';

const DISK_FULL_ERROR = Object.assign(new Error('no space left on device'), {
  code: 'ENOSPC',
  syscall: 'write',
});
const RETRYING_ITEM = { status: 'pending', errorCode: 'service_unavailable' };

/** The fake phones write synchronously, so only the server's writes fail. */
function failFileWrites(): void {
  function failWrite(...parameters: unknown[]): void {
    process.nextTick(parameters.at(-1) as () => void, DISK_FULL_ERROR);
  }
  vi.spyOn(fs, 'write').mockImplementation(failWrite);
  vi.spyOn(fs, 'writev').mockImplementation(failWrite);
  vi.spyOn(fs.promises, 'writeFile').mockRejectedValue(DISK_FULL_ERROR);
}

describe('when the photo volume is full', () => {
  it('an assessment is stored, and its photo follows once there is space', async ({
    phone,
    saveAssessment,
    server,
    database,
  }) => {
    phone.disconnect();
    await saveAssessment({ photoCount: 1 });
    failFileWrites();
    await phone.reconnect();
    expect(await listServerAssessments(database)).toHaveLength(1);
    expect(await phone.listQueue()).toMatchObject([
      { kind: 'photo', ...RETRYING_ITEM },
    ]);

    vi.restoreAllMocks();
    await phone.restartApp();

    expect(await listServerPhotos(database)).toHaveLength(1);
    expect(await listPhotoFiles(server)).toHaveLength(1);
  });

  it('a failed upload leaves no partial file', async ({
    uploadPhoto,
    server,
  }) => {
    const jpeg = await createJpeg();
    failFileWrites();

    await uploadPhoto(jpeg).expect(503);

    expect(await listPhotoFiles(server)).toEqual([]);
  });

  it('a thumbnail is still served', async ({ uploadPhoto, assessor }) => {
    const { body: photo } = await uploadPhoto(await createJpeg());
    failFileWrites();

    const response = await assessor.get(`/photos/${photo.id}?size=thumbnail`);

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
  });
});

describe('when PostgreSQL’s disk is full', () => {
  it.for(['assessments', 'photos'])(
    'a row for %s is stored once there is space',
    async (tableName, { phone, saveAssessment, server, database }) => {
      await sql`
        create function raise_disk_full() returns trigger language plpgsql
          as 'begin raise disk_full; end';
        create trigger raise_disk_full before insert on ${sql.table(tableName)}
          execute function raise_disk_full();
      `.execute(database);
      const { id } = await saveAssessment({ photoCount: 1 });
      const [firstItem] = await phone.listQueue();

      await sql`drop function raise_disk_full cascade`.execute(database);
      await phone.restartApp();

      expect(firstItem).toMatchObject(RETRYING_ITEM);
      expect(await listServerPhotos(database)).toMatchObject([{ ownerId: id }]);
      expect(await listPhotoFiles(server)).toHaveLength(1);
    },
  );
});
