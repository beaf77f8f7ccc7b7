import { randomUUID } from 'node:crypto';
import { getTerritoryDate, type Assessment } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { it as offlineIt } from '../../../tests/support/fixtures/offline-fixtures';
import {
  createAssessmentRecord,
  TEST_TERRITORY,
} from '../../../tests/support/phone/replica-records';
import type { AssessmentFilter } from './assessment-filter';
import {
  countAssessments,
  listAssessments,
  listAssessorIds,
  type AssessmentQuery,
} from './assessments';
import { upsertRecords } from './replica';

const { utcOffsetMinutes } = TEST_TERRITORY;
const VOIDED_AT = '2025-03-05T00:00:00.000Z';

const it = offlineIt
  .extend('storeAssessments', ({ database, target }) => {
    return (...overrides: Partial<Assessment>[]) =>
      upsertRecords(
        database,
        'assessments',
        overrides.map(fields =>
          createAssessmentRecord({ ...target, ...fields }),
        ),
      );
  })
  .extend('buildQuery', ({ phone, target }) => {
    return (filter: AssessmentFilter = {}): AssessmentQuery => ({
      filter: { eventId: target.eventId, ...filter },
      userId: phone.session.userId,
      utcOffsetMinutes,
    });
  })
  .extend('listIds', ({ database, buildQuery }) => {
    return async (
      filter: AssessmentFilter = {},
      range = { offset: 0, limit: 10 },
    ) => {
      const assessments = await listAssessments(
        database,
        buildQuery(filter),
        range,
      );
      return assessments.map(assessment => assessment.id);
    };
  });

describe('listAssessments', () => {
  it('pages from the newest', async ({ storeAssessments, listIds }) => {
    await storeAssessments(
      { id: 'middle', capturedAt: '2025-03-02T00:00:00.000Z' },
      { id: 'oldest', capturedAt: '2025-03-01T00:00:00.000Z' },
      { id: 'newest', capturedAt: '2025-03-03T00:00:00.000Z' },
    );

    expect(await listIds({}, { offset: 1, limit: 2 })).toEqual([
      'middle',
      'oldest',
    ]);
  });

  it('omits other events', async ({ storeAssessments, listIds }) => {
    await storeAssessments({ id: 'expected' }, { eventId: randomUUID() });

    expect(await listIds()).toEqual(['expected']);
  });

  it.for<[AssessmentFilter, Partial<Assessment>]>([
    [{ ratings: ['green', 'red'] }, { rating: 'red' }],
    [{ types: ['detailed'] }, { type: 'detailed' }],
    [{ assessorIds: ['user-1'] }, { assessorId: 'user-1' }],
  ])(
    'filters by %j',
    async ([filter, fields], { storeAssessments, listIds }) => {
      await storeAssessments({ id: 'expected', ...fields }, { id: 'other' });

      expect(await listIds(filter)).toEqual(['expected']);
    },
  );

  it("lists a queued assessment first, as the user's own", async ({
    phone,
    target,
    storeAssessments,
    listIds,
  }) => {
    const assessorId = phone.session.userId;
    await storeAssessments({
      id: 'replicated',
      assessorId,
      capturedAt: '2999-01-01T00:00:00.000Z',
    });

    const { id } = await phone.saveAssessment(target);

    expect(await listIds({ assessorIds: [assessorId] })).toEqual([
      id,
      'replicated',
    ]);
  });

  it('lists once an assessment that is both queued and replicated', async ({
    phone,
    target,
    storeAssessments,
    listIds,
  }) => {
    const { id } = await phone.saveAssessment(target);

    await storeAssessments({ id });

    expect(await listIds()).toEqual([id]);
  });
});

describe('the date filter', () => {
  it("covers the territory's day, not the UTC day", async ({
    storeAssessments,
    listIds,
  }) => {
    await storeAssessments(
      { id: 'before', capturedAt: '2025-03-01T14:29:59.999Z' },
      { id: 'first', capturedAt: '2025-03-01T14:30:00.000Z' },
      { id: 'last', capturedAt: '2025-03-02T14:29:59.999Z' },
      { id: 'after', capturedAt: '2025-03-02T14:30:00.000Z' },
    );

    expect(await listIds({ date: '2025-03-02' })).toEqual(['last', 'first']);
  });

  it('omits a voided assessment', async ({ storeAssessments, listIds }) => {
    await storeAssessments({ id: 'expected' }, { voidedAt: VOIDED_AT });

    expect(await listIds({ date: '2025-03-02' })).toEqual(['expected']);
  });

  it('omits an unsent assessment', async ({ phone, target, listIds }) => {
    const date = getTerritoryDate(phone.device.clock.now(), utcOffsetMinutes);

    await phone.saveAssessment(target);

    expect(await listIds({ date })).toEqual([]);
  });
});

describe('countAssessments', () => {
  it('counts voided assessments separately', async ({
    database,
    storeAssessments,
    buildQuery,
  }) => {
    await storeAssessments({}, {}, { voidedAt: VOIDED_AT });

    expect(await countAssessments(database, buildQuery())).toEqual({
      assessmentCount: 2,
      voidedCount: 1,
    });
  });
});

describe('listAssessorIds', () => {
  it("lists each of the event's assessors once", async ({
    database,
    storeAssessments,
    buildQuery,
  }) => {
    await storeAssessments(
      { assessorId: 'user-1' },
      { assessorId: 'user-1' },
      { eventId: randomUUID() },
    );

    expect(await listAssessorIds(database, buildQuery())).toEqual(['user-1']);
  });
});
