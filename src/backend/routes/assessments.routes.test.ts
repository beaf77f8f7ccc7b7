import { randomUUID } from 'node:crypto';
import { assessmentSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import {
  getAsset,
  insertAsset,
} from '../../../tests/support/records/core-records';
import { listRatingEvidence } from '../models/assessment.model';
import { updateEvent } from '../models/event.model';

describe('POST /assessments', () => {
  it('stores the findings with the caller as the assessor', async ({
    postAssessment,
    assessor,
  }) => {
    const findings = {
      rating: 'red',
      damageLevel: 3,
      hazards: ['liveWires'],
      note: 'Roof is off.',
    };

    const response = await postAssessment({
      ...findings,
      assessorId: randomUUID(),
    });

    expect(response.status).toBe(201);
    expect(assessmentSchema.strict().parse(response.body)).toMatchObject({
      ...findings,
      assessorId: assessor.user.id,
      isTimeUncertain: false,
      arrivedAfterClosing: false,
    });
  });

  it('stores one assessment for five parallel repeats', async ({
    postAssessment,
    database,
    asset,
  }) => {
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postAssessment({ id })),
    );

    const statuses = responses.map(response => response.status);
    expect(statuses.toSorted()).toEqual([200, 200, 200, 200, 201]);
    expect(await listRatingEvidence(database, asset.id)).toHaveLength(1);
  });

  it('ignores changed findings in a repeat', async ({
    postAssessment,
    database,
    assessment,
  }) => {
    const expectedAsset = await getAsset(database, assessment.assetId);

    const repeat = await postAssessment({ id: assessment.id, rating: 'green' });

    expect(repeat.body).toEqual(assessment);
    expect(await getAsset(database, assessment.assetId)).toEqual(expectedAsset);
  });

  it.for(['assetId', 'eventId'])(
    'returns 404 for an unknown %s',
    async (fieldName, { postAssessment }) => {
      const response = await postAssessment({ [fieldName]: randomUUID() });

      expectError(response, 404, 'not_found', [fieldName]);
    },
  );

  it.for([
    ['rating', { rating: null }],
    ['damageLevel', { damageLevel: 5 }],
    ['hazards.0', { hazards: ['crocodile'] }],
    ['capturedAt', { capturedAt: 'yesterday' }],
    ['capturedAt', { capturedAt: '0000-01-01T00:00:00Z' }],
  ] as const)(
    'returns 400 naming %s for %j',
    async ([fieldName, fields], { postAssessment }) => {
      expectError(await postAssessment(fields), 400, 'invalid_input', [
        fieldName,
      ]);
    },
  );

  it('accepts an assessment of an archived asset', async ({
    postAssessment,
    database,
  }) => {
    const asset = await insertAsset(database, { archived: true });

    await postAssessment({ assetId: asset.id }).expect(201);
  });

  it('accepts a position outside the territory', async ({ postAssessment }) => {
    await postAssessment({ lat: -33.87, lng: 151.21 }).expect(201);
  });
});

describe('POST /assessments under a closed event', () => {
  const CLOSING = {
    status: 'closed',
    closedAt: '2025-03-10T02:00:00.000Z',
    endDate: '2025-03-10',
  } as const;
  const BEFORE_CLOSING = '2025-03-10T01:59:00.000Z';
  const AFTER_CLOSING = '2025-03-10T02:01:00.000Z';

  it.beforeEach(({ server }) => server.clock.setTime('2025-03-10T06:00:00Z'));

  it('stores work captured before closing and rates the asset', async ({
    postAssessment,
    database,
    event,
    asset,
  }) => {
    await updateEvent(database, event.id, CLOSING);

    const response = await postAssessment({
      capturedAt: BEFORE_CLOSING,
      rating: 'red',
    });

    expect(response.body.arrivedAfterClosing).toBe(true);
    expect((await getAsset(database, asset.id)).latestRating).toBe('red');
  });

  it('rejects work captured after closing and stores nothing', async ({
    postAssessment,
    database,
    event,
    asset,
  }) => {
    await updateEvent(database, event.id, CLOSING);

    const response = await postAssessment({ capturedAt: AFTER_CLOSING });

    expectError(response, 422, 'event_closed', ['eventId']);
    expect(await listRatingEvidence(database, asset.id)).toEqual([]);
  });

  it('compares closedAt with the corrected time of capture', async ({
    postAssessment,
    database,
    event,
  }) => {
    await updateEvent(database, event.id, CLOSING);

    const response = await postAssessment({
      capturedAt: '2025-03-11T01:59:00Z',
    }).set('X-Device-Time', '2025-03-11T06:00:00Z');

    expect(response.body.capturedAt).toBe(BEFORE_CLOSING);
  });

  it('returns 200 for a repeat of work stored before closing', async ({
    postAssessment,
    database,
    event,
  }) => {
    const fields = { id: randomUUID(), capturedAt: AFTER_CLOSING };
    const first = await postAssessment(fields);
    await updateEvent(database, event.id, CLOSING);

    await postAssessment(fields).expect(200, first.body);
  });

  it('waits for a closing that has not committed', async ({
    postAssessment,
    database,
    event,
  }) => {
    const closing = await openTransaction(database);
    await updateEvent(closing, event.id, CLOSING);

    const { result } = await runUntilBlocked(
      database,
      postAssessment({ capturedAt: AFTER_CLOSING }),
    );
    await closing.commit().execute();

    expectError(await result, 422, 'event_closed', ['eventId']);
  });
});

describe('GET /assessments/:id', () => {
  it("returns another user's assessment", async ({ admin, assessment }) => {
    await admin.get(`/assessments/${assessment.id}`).expect(200, assessment);
  });
});
