import { assert, describe, expect } from 'vitest';
import {
  discardFailedItem,
  retryFailedItem,
} from '../../src/mobile/services/sync/queue-actions';
import { respondWithError } from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { insertEvent } from '../support/records/core-records';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { HOUR_MS, MINUTE_MS } from '../support/time';

const it = syncIt
  /** The queue entry of an assessment, with 1 photo, that was captured after `event` closed. */
  .extend(
    'rejectedEntry',
    async ({ phone, saveAssessment, coordinator, event, server }) => {
      await coordinator.post(`/events/${event.id}/close`).expect(200);
      server.clock.advanceTime(MINUTE_MS);
      await saveAssessment({ photoCount: 1 });
      const [entry] = await phone.listQueue();
      assert(entry?.kind === 'assessment');
      return entry;
    },
  );

describe('a rejection', () => {
  it.for([
    [400, 'invalid_input'],
    [403, 'forbidden'],
    [404, 'not_found'],
    [422, 'id_in_use'],
  ] as const)(
    'with status %i fails the item with code %s',
    async ([status, errorCode], { phone, saveAssessment }) => {
      phone.network.injectFault(respondWithError(status, errorCode), {
        route: 'POST /assessments',
      });

      await saveAssessment();

      expect(await phone.listQueue()).toMatchObject([
        { status: 'failed', errorCode },
      ]);
    },
  );

  it('blocks only the dependants of the item', async ({
    phone,
    rejectedEntry,
    saveAssessment,
    database,
  }) => {
    const activeEvent = await insertEvent(database);

    const { id } = await saveAssessment({
      eventId: activeEvent.id,
      photoCount: 1,
    });

    expect(await phone.listQueue()).toMatchObject([
      { id: rejectedEntry.id, status: 'failed' },
      { kind: 'photo', status: 'pending', isBlocked: true, attemptCount: 0 },
    ]);
    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
    expect(await listServerPhotos(database)).toMatchObject([{ ownerId: id }]);
  });

  it('is not retried after a delay or a restart', async ({
    phone,
    rejectedEntry,
    server,
  }) => {
    server.clock.advanceTime(HOUR_MS);

    await phone.restartApp();

    expect(phone.network.countRequests('POST /assessments')).toBe(1);
    expect(await phone.listQueue()).toContainEqual(rejectedEntry);
  });
});

describe('an assessment captured before its event closed', () => {
  it('is stored with its photo, and marked as arrived after closing', async ({
    phone,
    saveAssessment,
    coordinator,
    event,
    server,
    database,
  }) => {
    phone.disconnect();
    await saveAssessment({ photoCount: 1 });
    server.clock.advanceTime(MINUTE_MS);
    await coordinator.post(`/events/${event.id}/close`).expect(200);
    server.clock.advanceTime(HOUR_MS);

    await phone.reconnect();

    expect(await listServerAssessments(database)).toMatchObject([
      { arrivedAfterClosing: true },
    ]);
    expect(await listServerPhotos(database)).toHaveLength(1);
  });
});

describe('an assessment captured after its event closed', () => {
  it('fails with event_closed', ({ rejectedEntry }) => {
    expect(rejectedEntry).toMatchObject({
      status: 'failed',
      errorCode: 'event_closed',
    });
  });

  it('is stored by a retry after the event reopens', async ({
    phone,
    rejectedEntry,
    coordinator,
    event,
    database,
  }) => {
    await coordinator.post(`/events/${event.id}/reopen`).expect(200);

    await retryFailedItem(phone.session, rejectedEntry);
    await phone.network.waitUntilIdle();

    expect(await listServerAssessments(database)).toMatchObject([
      { id: rejectedEntry.id },
    ]);
    expect(await phone.listQueue()).toEqual([]);
  });

  it('keeps its photo and capture time when moved to an active event', async ({
    phone,
    rejectedEntry,
    database,
  }) => {
    const { id: eventId } = await insertEvent(database);
    const { payload } = rejectedEntry;

    await retryFailedItem(phone.session, {
      kind: 'assessment',
      payload: { ...payload, eventId },
    });
    await phone.network.waitUntilIdle();

    expect(await listServerAssessments(database)).toMatchObject([
      { eventId, capturedAt: payload.capturedAt },
    ]);
    expect(await listServerPhotos(database)).toMatchObject([
      { ownerId: payload.id },
    ]);
  });

  it('is discarded with its photo and with no other work', async ({
    phone,
    rejectedEntry,
    saveAssessment,
  }) => {
    phone.disconnect();
    const keptPhoto = await phone.takePhoto();
    const keptAssessment = await saveAssessment({ photos: [keptPhoto] });

    await discardFailedItem(phone.session, rejectedEntry.id);

    expect(await phone.listQueue()).toMatchObject([
      { id: keptAssessment.id },
      { id: keptPhoto.id },
    ]);
    expect(phone.device.documentFiles.listFiles()).toEqual([
      phone.getPhotoPath(keptPhoto.id),
    ]);
  });
});
