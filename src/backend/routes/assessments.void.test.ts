import { randomUUID } from 'node:crypto';
import { voidResultSchema, type Assessment } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api-fixtures';
import {
  it as baseIt,
  SMALL_JPEG,
} from '../../../tests/support/api-task-fixtures';
import {
  listBlockedConnections,
  openTransaction,
} from '../../../tests/support/database-locks';
import { getAsset } from '../../../tests/support/records';
import { lockAsset } from '../models/asset.model';

/** Returns the instant at `time` (HH:MM, UTC) on the day of these tests. */
function createTimestamp(time: string): string {
  return `2025-03-10T${time}:00.000Z`;
}

const NOW = createTimestamp('12:00');

const it = baseIt
  .extend('postVoid', ({ coordinator }) => {
    return (id: string, reason = 'Wrong building', client = coordinator) =>
      client.post(`/assessments/${id}/void`).send({ reason });
  })
  .extend('rateAsset', ({ postAssessment }) => {
    return async (
      rating: string,
      time: string,
      fields = {},
    ): Promise<Assessment> => {
      const response = await postAssessment({
        rating,
        capturedAt: createTimestamp(time),
        ...fields,
      }).expect(201);
      return response.body;
    };
  })
  .extend('getRating', ({ database, asset }) => {
    return async () => (await getAsset(database, asset.id)).latestRating;
  });

it.beforeEach(({ server }) => server.clock.setTime(NOW));

describe('POST /assessments/:id/void', () => {
  it('records the author, time and reason', async ({
    postVoid,
    assessment,
    coordinator,
  }) => {
    const response = await postVoid(assessment.id).expect(200);

    expect(voidResultSchema.parse(response.body).assessment).toMatchObject({
      voidedAt: NOW,
      voidedBy: coordinator.user.id,
      voidReason: 'Wrong building',
    });
  });

  it('restores the safety status of the preceding assessment', async ({
    postVoid,
    rateAsset,
  }) => {
    const warnings = { hazards: ['liveWires'], restrictions: 'No entry' };
    const red = await rateAsset('red', '09:00', warnings);
    const green = await rateAsset('green', '10:00');

    const response = await postVoid(green.id);

    expect(response.body.asset).toMatchObject({
      ...warnings,
      latestRating: 'red',
      ratedAt: red.capturedAt,
    });
  });

  it('leaves the asset unassessed when no assessment remains', async ({
    postVoid,
    rateAsset,
    getRating,
  }) => {
    const red = await rateAsset('red', '09:00');

    await postVoid(red.id);

    expect(await getRating()).toBeNull();
  });

  it('keeps the rating of a later assessment', async ({
    postVoid,
    rateAsset,
    getRating,
  }) => {
    const green = await rateAsset('green', '09:00');
    await rateAsset('red', '10:00');

    await postVoid(green.id).expect(200);

    expect(await getRating()).toBe('red');
  });

  it('stores one of two parallel voids, and returns it to both', async ({
    postVoid,
    assessment,
  }) => {
    const [first, second] = await Promise.all([
      postVoid(assessment.id, 'Wrong building').expect(200),
      postVoid(assessment.id, 'Duplicate').expect(200),
    ]);

    expect(second.body).toEqual(first.body);
  });

  it('keeps a red that is written in parallel', async ({
    postVoid,
    rateAsset,
    getRating,
    database,
    asset,
  }) => {
    await rateAsset('green', '08:00');
    const yellow = await rateAsset('yellow', '09:00');
    const blocker = await openTransaction(database);
    await lockAsset(blocker, asset.id);
    const waitForBlockedCount = (count: number) =>
      expect.poll(() => listBlockedConnections(database)).toHaveLength(count);

    const redResponse = rateAsset('red', '10:00');
    await waitForBlockedCount(1);
    const voidResponse = Promise.resolve(postVoid(yellow.id).expect(200));
    await waitForBlockedCount(2);
    await blocker.commit().execute();
    await Promise.all([redResponse, voidResponse]);

    expect(await getRating()).toBe('red');
  });

  it('accepts an assessment of a closed event', async ({
    postVoid,
    assessment,
    coordinator,
    event,
  }) => {
    await coordinator.post(`/events/${event.id}/close`).expect(200);

    await postVoid(assessment.id).expect(200);
  });

  it('returns 400 for a blank reason', async ({ postVoid, assessment }) => {
    expectError(await postVoid(assessment.id, ' '), 400, 'invalid_input', [
      'reason',
    ]);
  });

  it('returns 403 to an admin', async ({ postVoid, assessment, admin }) => {
    expectError(
      await postVoid(assessment.id, 'Duplicate', admin),
      403,
      'forbidden',
    );
  });

  it('returns 404 for an unknown id', async ({ postVoid }) => {
    expectError(await postVoid(randomUUID()), 404, 'not_found', ['id']);
  });
});

describe('after a void', () => {
  it('a repeat of the assessment does not restore its rating', async ({
    postVoid,
    rateAsset,
    postAssessment,
    getRating,
  }) => {
    const green = await rateAsset('green', '09:00');
    await postVoid(green.id);

    await postAssessment(green).expect(200);

    expect(await getRating()).toBeNull();
  });

  it('a green dated before the voided rating that its phone showed cannot replace a red', async ({
    postVoid,
    rateAsset,
    getRating,
  }) => {
    await rateAsset('red', '08:00');
    const voided = await rateAsset('yellow', '10:00');
    await postVoid(voided.id);

    await rateAsset('green', '09:00', { previousRatedAt: voided.capturedAt });

    expect(await getRating()).toBe('red');
  });

  it('a red dated before the restored green that its phone showed replaces it', async ({
    postVoid,
    rateAsset,
    getRating,
  }) => {
    await rateAsset('green', '08:00');
    const voided = await rateAsset('yellow', '10:00');
    const { body } = await postVoid(voided.id);

    await rateAsset('red', '03:00', { previousRatedAt: body.asset.ratedAt });

    expect(await getRating()).toBe('red');
  });

  it('its photo cannot be attached to a task', async ({
    postVoid,
    uploadPhoto,
    assessment,
    coordinator,
    draft,
  }) => {
    const { body: photo } = await uploadPhoto(SMALL_JPEG);
    await postVoid(assessment.id);

    const response = await coordinator
      .patch(`/tasks/${draft.id}`)
      .send({ attachedPhotoIds: [photo.id] });

    expectError(response, 400, 'invalid_input', ['attachedPhotoIds']);
  });

  it('a task that already has its photo can still be edited', async ({
    postVoid,
    uploadPhoto,
    assessment,
    coordinator,
    draft,
  }) => {
    const { body: photo } = await uploadPhoto(SMALL_JPEG);
    await coordinator
      .patch(`/tasks/${draft.id}`)
      .send({ attachedPhotoIds: [photo.id] });
    await postVoid(assessment.id);

    const response = await coordinator
      .patch(`/tasks/${draft.id}`)
      .send({ priority: 'low' });

    expect(response.body).toMatchObject({
      priority: 'low',
      attachedPhotoIds: [photo.id],
    });
  });
});
