import { once } from 'node:events';
import { request as requestHttp } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { createAssessmentBody } from '../../../tests/support/api/requests';
import {
  openTransaction,
  waitForBlockedConnections,
} from '../../../tests/support/database/locks';
import {
  createTimestamp,
  it,
} from '../../../tests/support/fixtures/rating-fixtures';
import { getAsset } from '../../../tests/support/records/core-records';
import { lockAsset } from '../models/asset.model';

const NOW = createTimestamp('12:00');

it.beforeEach(({ server }) => server.clock.setTime(NOW));

describe("an asset's safety status", () => {
  it('takes the rating, hazards and restrictions of an assessment', async ({
    postAssessment,
    database,
    asset,
  }) => {
    const findings = { hazards: ['liveWires'], restrictions: 'No entry' };

    await postAssessment({ ...findings, rating: 'red', capturedAt: NOW });

    expect(await getAsset(database, asset.id)).toMatchObject({
      ...findings,
      latestRating: 'red',
      ratedAt: NOW,
    });
  });

  it('becomes green after a later green', async ({ postRating, getRating }) => {
    await postRating('red', '09:00');
    await postRating('green', '10:00');

    expect(await getRating()).toBe('green');
  });

  it('stays red when an earlier green arrives late', async ({
    postRating,
    getRating,
  }) => {
    await postRating('red', '10:00');
    await postRating('green', '09:00');

    expect(await getRating()).toBe('red');
  });

  it('stays red when an earlier green is written in parallel', async ({
    postRating,
    getRating,
    database,
    asset,
  }) => {
    const blockingTransaction = await openTransaction(database);
    await lockAsset(blockingTransaction, asset.id);

    const redResponse = Promise.resolve(postRating('red', '10:00'));
    await waitForBlockedConnections(database, 1);
    const greenResponse = Promise.resolve(postRating('green', '09:00'));
    await waitForBlockedConnections(database, 2);
    await blockingTransaction.commit().execute();
    await Promise.all([redResponse, greenResponse]);

    expect(await getRating()).toBe('red');
  });

  it('takes the latest of 21 parallel assessments', async ({
    postRating,
    getRating,
  }) => {
    const requests = Array.from({ length: 21 }, (_, index) =>
      index === 18
        ? postRating('red', '11:00')
        : postRating('green', `10:${index + 10}`),
    );

    await Promise.all(requests);

    expect(await getRating()).toBe('red');
  });
});

describe("a phone's wrong clock", () => {
  it('is corrected by X-Device-Time, and the raw value is kept', async ({
    postRating,
  }) => {
    const response = await postRating('red', '08:00').set(
      'X-Device-Time',
      createTimestamp('09:00'),
    );

    expect(response.body).toMatchObject({
      capturedAt: createTimestamp('11:00'),
      deviceCapturedAt: createTimestamp('08:00'),
      isTimeUncertain: false,
    });
  });

  it('does not let an earlier green from a fast clock replace a red', async ({
    postRating,
    getRating,
  }) => {
    await postRating('red', '10:00');
    await postRating('green', '11:00').set(
      'X-Device-Time',
      createTimestamp('14:00'),
    );

    expect(await getRating()).toBe('red');
  });

  it('does not let a green dated in the future replace a red', async ({
    postRating,
    getRating,
  }) => {
    await postRating('red', '10:00');

    const response = await postRating('green', '23:00');

    expect(response.body).toMatchObject({
      capturedAt: NOW,
      isTimeUncertain: true,
    });
    expect(await getRating()).toBe('red');
  });

  it('applies a red that is dated before the green which the phone had seen', async ({
    postRating,
    postAssessment,
    getRating,
  }) => {
    await postRating('green', '10:00');

    await postAssessment({
      rating: 'red',
      capturedAt: createTimestamp('03:00'),
      previousRatedAt: createTimestamp('10:00'),
    });

    expect(await getRating()).toBe('red');
  });

  it('is not inferred from a body that takes ten minutes to arrive', async ({
    server,
    assessor,
    asset,
    event,
  }) => {
    const request = requestHttp(`${server.url}/assessments`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${assessor.accessToken}`,
        'Content-Type': 'application/json',
        'X-Device-Time': NOW,
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');
    server.clock.setTime(createTimestamp('12:10'));

    request.end(
      JSON.stringify(
        createAssessmentBody({
          assetId: asset.id,
          eventId: event.id,
          capturedAt: NOW,
        }),
      ),
    );

    const [response] = await once(request, 'response');
    expect(await json(response)).toMatchObject({ capturedAt: NOW });
  });

  it('gets 400 when X-Device-Time is not a timestamp', async ({
    postAssessment,
  }) => {
    const response = await postAssessment().set('X-Device-Time', 'noon');

    expectError(response, 400, 'invalid_input', ['X-Device-Time']);
  });
});
