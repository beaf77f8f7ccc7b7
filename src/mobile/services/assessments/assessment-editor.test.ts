import { describe, expect } from 'vitest';
import { TEST_GPS_FIX } from '../../../../tests/support/device/fake-geolocation';
import { it } from '../../../../tests/support/fixtures/offline-fixtures';
import {
  injectSqlFault,
  SQL_FAULT_MESSAGE,
} from '../../../../tests/support/phone/sql-faults';
import { listAssessmentDrafts } from '../../database/assessment-drafts';

describe('setInitialPosition', () => {
  it('does not store an untouched draft', async ({
    phone,
    target,
    database,
  }) => {
    const editor = await phone.openDraft(target);

    await editor.setInitialPosition(TEST_GPS_FIX);

    expect(await listAssessmentDrafts(database)).toEqual([]);
  });

  it('keeps a pin that was placed while GPS was searching', async ({
    phone,
    target,
  }) => {
    const position = { lat: -12.4, lng: 130.9, accuracyMetres: null };
    const editor = await phone.openDraft(target);
    await editor.updateDraft({ position });

    await editor.setInitialPosition(TEST_GPS_FIX);

    expect(editor.store.getState().draft.position).toEqual(position);
  });
});

describe('updateDraft', () => {
  it('reports a failed write, and repeats it with the next change', async ({
    phone,
    target,
    database,
  }) => {
    const editor = await phone.openDraft(target);
    const removeFault = await injectSqlFault(
      database,
      'insert',
      'assessment_drafts',
    );
    await editor.updateDraft({ note: 'Roof sheets lifted.' });
    expect(editor.store.getState().autosaveStatus).toBe('failed');
    await removeFault();

    await editor.updateDraft({ rating: 'red' });

    expect(await listAssessmentDrafts(database)).toMatchObject([
      { draft: { note: 'Roof sheets lifted.', rating: 'red' } },
    ]);
  });

  it.for(['submitDraft', 'discardDraft'] as const)(
    'does not recreate the draft after %s',
    async (methodName, { phone, target, database }) => {
      const editor = await phone.fillDraft(target);

      await Promise.all([
        editor[methodName](),
        editor.updateDraft({ note: 'Late change' }),
      ]);

      expect(await listAssessmentDrafts(database)).toEqual([]);
    },
  );
});

describe('removePhoto', () => {
  it('deletes the file', async ({ phone, target }) => {
    const photo = await phone.takePhoto();
    const editor = await phone.fillDraft({ ...target, photos: [photo] });

    await editor.removePhoto(photo.id);

    expect(phone.device.documentFiles.listFiles()).toEqual([]);
  });

  it('keeps the file while the stored draft refers to it', async ({
    phone,
    target,
    database,
  }) => {
    const photo = await phone.takePhoto();
    const editor = await phone.fillDraft({ ...target, photos: [photo] });
    await injectSqlFault(database, 'update', 'assessment_drafts');

    await editor.removePhoto(photo.id);

    expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
  });
});

describe('submitDraft', () => {
  it.for(['rating', 'damageLevel', 'position'])(
    'rejects a draft without %s',
    async (fieldName, { phone, target }) => {
      const editor = await phone.fillDraft({ ...target, [fieldName]: null });

      await expect(editor.submitDraft()).rejects.toThrow(fieldName);

      expect(await phone.listQueue()).toEqual([]);
    },
  );

  it('queues one assessment when called twice', async ({ phone, target }) => {
    const editor = await phone.fillDraft(target);

    await Promise.all([editor.submitDraft(), editor.submitDraft()]);

    expect(await phone.listQueue()).toHaveLength(1);
  });

  it.for([
    ['insert', 'queue_items'],
    ['delete', 'assessment_drafts'],
  ] as const)(
    'keeps the draft and queues nothing when the %s on %s fails',
    async ([operation, tableName], { phone, target, database }) => {
      const editor = await phone.fillDraft({ ...target, photoCount: 1 });
      await injectSqlFault(database, operation, tableName);

      await expect(editor.submitDraft()).rejects.toThrow(SQL_FAULT_MESSAGE);

      expect(await listAssessmentDrafts(database)).toHaveLength(1);
      expect(await phone.listQueue()).toEqual([]);
    },
  );

  it('rejects a draft that changed after it was submitted', async ({
    phone,
    target,
  }) => {
    const editor = await phone.fillDraft({ ...target, rating: 'green' });
    await editor.submitDraft();

    await editor.updateDraft({ rating: 'red' });

    await expect(editor.submitDraft()).rejects.toThrow(
      'changed after it was closed',
    );
  });

  it('omits the restrictions from a green assessment', async ({
    phone,
    target,
  }) => {
    await phone.saveAssessment({
      ...target,
      rating: 'green',
      restrictions: 'Keep out of the hall.',
    });

    expect(await phone.listQueue()).toMatchObject([
      { payload: { restrictions: '' } },
    ]);
  });
});

describe('discardDraft', () => {
  it('deletes the photo files', async ({ phone, target }) => {
    const editor = await phone.fillDraft({ ...target, photoCount: 2 });

    await editor.discardDraft();

    expect(phone.device.documentFiles.listFiles()).toEqual([]);
  });

  it('keeps the photo files of a draft that was already submitted', async ({
    phone,
    target,
  }) => {
    const editor = await phone.fillDraft({ ...target, photoCount: 2 });

    await Promise.all([editor.submitDraft(), editor.discardDraft()]);

    expect(await phone.listQueue()).toHaveLength(3);
    expect(phone.device.documentFiles.listFiles()).toHaveLength(2);
  });
});
