import { randomUUID } from 'node:crypto';
import { importOptionsSchema, MAX_IMPORT_BYTES } from '@standfast/domain';
import { assert, describe, expect } from 'vitest';
import {
  countExportRows,
  type ExportFilter,
} from '../../src/mobile/database/export-counts';
import { NetworkError } from '../../src/mobile/services/api/request-errors';
import {
  commitImport,
  openImportFile,
} from '../../src/mobile/services/spreadsheets/asset-import';
import { saveExport } from '../../src/mobile/services/spreadsheets/csv-exports';
import { parseCsv } from '../support/csv';
import {
  loseResponse,
  respondAsCaptivePortal,
} from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { insertAsset, insertTask } from '../support/records/core-records';

const ALL_ASSETS = { kind: 'assets', filter: {} } as const;

const it = syncIt.extend(
  'importInput',
  async ({ coordinatorPhone: { device, session } }) => {
    device.documentPicker.setPickedFile(
      'bores.csv',
      'Name,Lat,Lng\nBore,-12.4,130.9',
    );
    const file = await openImportFile(session);
    assert(file);
    const options = importOptionsSchema.parse({
      registerName: 'Bores',
      columnMapping: file.layout.columnMapping,
    });
    return { document: file.document, options };
  },
);

describe('openImportFile', () => {
  it('returns null when the dialog is cancelled', async ({
    coordinatorPhone,
  }) => {
    expect(await openImportFile(coordinatorPhone.session)).toBeNull();
  });

  it('refuses a file over the limit without uploading it', async ({
    coordinatorPhone,
  }) => {
    const { device, session, network } = coordinatorPhone;
    device.documentPicker.setPickedFile(
      'all.csv',
      'a'.repeat(MAX_IMPORT_BYTES + 1),
    );

    await expect(openImportFile(session)).rejects.toMatchObject({
      code: 'file_too_large',
    });

    expect(network.countRequests('POST /assets/import/layout')).toBe(0);
  });
});

describe('commitImport', () => {
  it('downloads the imported assets', async ({
    coordinatorPhone,
    importInput,
  }) => {
    const { session, network } = coordinatorPhone;

    await commitImport(session, importInput);
    await network.waitUntilIdle();

    expect(await countExportRows(session.database, ALL_ASSETS)).toBe(1);
  });

  it('creates nothing when it is repeated after a lost response', async ({
    coordinatorPhone,
    importInput,
  }) => {
    const { session, network } = coordinatorPhone;
    network.injectFault(loseResponse, {
      route: 'POST /assets/import',
      count: 1,
    });
    await expect(commitImport(session, importInput)).rejects.toThrow(
      NetworkError,
    );

    const result = await commitImport(session, importInput);

    expect(result).toMatchObject({ createdCount: 0, unchangedCount: 1 });
  });
});

describe('saveExport', () => {
  it('keeps the byte-order mark', async ({ coordinatorPhone }) => {
    await saveExport(coordinatorPhone.session, ALL_ASSETS);

    const [{ bytes }] = coordinatorPhone.device.documentPicker.savedDocuments;
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it("does not save a captive portal's page", async ({ coordinatorPhone }) => {
    coordinatorPhone.network.injectFault(respondAsCaptivePortal(200));

    await expect(
      saveExport(coordinatorPhone.session, ALL_ASSETS),
    ).rejects.toThrow(NetworkError);
  });

  it("rejects with the server's error code", async ({ coordinatorPhone }) => {
    const selection = {
      kind: 'tasks',
      eventId: randomUUID(),
      filter: {},
    } as const;

    await expect(
      saveExport(coordinatorPhone.session, selection),
    ).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it.for<['assets' | 'assessments' | 'tasks', ExportFilter, number]>([
    ['assets', { rating: [] }, 2],
    ['assets', { rating: ['unassessed'], category: ['clinic', 'school'] }, 1],
    ['assessments', { rating: ['yellow'], type: ['rapid'] }, 1],
    ['assessments', { type: ['detailed'] }, 0],
    ['tasks', { status: ['draft'] }, 1],
    ['tasks', { priority: ['urgent'] }, 0],
  ])(
    'saves as many %s as the phone counts for %j',
    async (
      [kind, filter, expectedCount],
      { coordinatorPhone, database, postAssessment, target },
    ) => {
      const { session, device } = coordinatorPhone;
      await insertAsset(database, { category: 'clinic' });
      await insertTask(database, target);
      await postAssessment({ rating: 'yellow' }).expect(201);
      await coordinatorPhone.syncFully();
      const selection = { kind, filter, eventId: target.eventId };

      await saveExport(session, selection);

      const [{ bytes }] = device.documentPicker.savedDocuments;
      expect(parseCsv(Buffer.from(bytes).toString())).toHaveLength(
        expectedCount,
      );
      expect(await countExportRows(session.database, selection)).toBe(
        expectedCount,
      );
    },
  );
});
