import { voidResultSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { SMALL_JPEG } from '../../../tests/support/api/requests';
import {
  openTransaction,
  waitForBlockedConnections,
} from '../../../tests/support/database/locks';
import {
  createTimestamp,
  it,
} from '../../../tests/support/fixtures/rating-fixtures';
import { lockAsset } from '../models/asset.model';

const NOW = createTimestamp('12:00');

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
    postRating,
  }) => {
    const warnings = { hazards: ['liveWires'], restrictions: 'No entry' };
    const { body: red } = await postRating('red', '09:00', warnings);
    const { body: green } = await postRating('green', '10:00');

    const response = await postVoid(green.id);

    expect(response.body.asset).toMatchObject({
      ...warnings,
      latestRating: 'red',
      ratedAt: red.capturedAt,
    });
  });

  it('leaves the asset unassessed when no assessment remains', async ({
    postVoid,
    postRating,
    getRating,
  }) => {
    const { body: red } = await postRating('red', '09:00');

    await postVoid(red.id);

    expect(await getRating()).toBeNull();
  });

  it('keeps the rating of a later assessment', async ({
    postVoid,
    postRating,
    getRating,
  }) => {
    const { body: green } = await postRating('green', '09:00');
    await postRating('red', '10:00');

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
    postRating,
    getRating,
    database,
    asset,
  }) => {
    await postRating('green', '08:00');
    const { body: yellow } = await postRating('yellow', '09:00');
    const blockingTransaction = await openTransaction(database);
    await lockAsset(blockingTransaction, asset.id);

    const redResponse = Promise.resolve(postRating('red', '10:00'));
    await waitForBlockedConnections(database, 1);
    const voidResponse = Promise.resolve(postVoid(yellow.id).expect(200));
    await waitForBlockedConnections(database, 2);
    await blockingTransaction.commit().execute();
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
});

describe('after a void', () => {
  it('a repeat of the assessment does not restore its rating', async ({
    postVoid,
    postRating,
    postAssessment,
    getRating,
  }) => {
    const { body: green } = await postRating('green', '09:00');
    await postVoid(green.id);

    await postAssessment(green).expect(200);

    expect(await getRating()).toBeNull();
  });

  it('a green dated before the voided rating that its phone showed cannot replace a red', async ({
    postVoid,
    postRating,
    getRating,
  }) => {
    await postRating('red', '08:00');
    const { body: voided } = await postRating('yellow', '10:00');
    await postVoid(voided.id);

    await postRating('green', '09:00', { previousRatedAt: voided.capturedAt });

    expect(await getRating()).toBe('red');
  });

  it('a red dated before the restored green that its phone showed replaces it', async ({
    postVoid,
    postRating,
    getRating,
  }) => {
    await postRating('green', '08:00');
    const { body: voided } = await postRating('yellow', '10:00');
    const { body } = await postVoid(voided.id);

    await postRating('red', '03:00', { previousRatedAt: body.asset.ratedAt });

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
