import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RATINGS, type Rating } from '../contracts/safety';
import { computeSafetyStatus } from './safety-status';
import {
  computeServiceHistories,
  getReturnToServiceDays,
  isOutOfServiceOn,
  type ServiceEvidence,
  type ServiceHistory,
} from './service-history';

type RatingStep = [
  rating: Rating,
  dayOfMarch: number,
  isTimeUncertain?: boolean,
];

function createEvidence([
  rating,
  dayOfMarch,
  isTimeUncertain = false,
]: RatingStep): ServiceEvidence {
  const date = `2025-03-0${dayOfMarch}`;
  return {
    assetId: 'clinic',
    rating,
    date,
    capturedAt: `${date}T00:00:00.000Z`,
    isTimeUncertain,
  };
}

function computeHistory(...steps: RatingStep[]): ServiceHistory {
  return computeServiceHistories(steps.map(createEvidence))[0];
}

describe('computeServiceHistories', () => {
  it('gives the same rating as computeSafetyStatus', () => {
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...RATINGS),
      fc.integer({ min: 1, max: 3 }),
      fc.boolean(),
    );
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 1 }),
      steps => {
        const expectedStatus = computeSafetyStatus(
          steps.map((step, index) => ({
            ...createEvidence(step),
            id: String(steps.length - index),
            hazards: [],
            restrictions: '',
          })),
        );

        expect(computeHistory(...steps).rating).toBe(
          expectedStatus.latestRating ?? 'unassessed',
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('does not end an outage at a green with the same time as a red', () => {
    const { outages } = computeHistory(['red', 1], ['green', 2], ['red', 2]);

    expect(outages).toMatchObject([
      { start: { date: '2025-03-01' }, end: null },
    ]);
  });
});

describe('isOutOfServiceOn', () => {
  it.for([
    ['2025-03-01', false],
    ['2025-03-02', true],
    ['2025-03-03', true],
    ['2025-03-04', false],
  ] as const)(
    'on %s is %s for an outage from 2 to 4 March',
    ([date, expected]) => {
      const history = computeHistory(['yellow', 2], ['green', 4]);

      expect(isOutOfServiceOn(history, date)).toBe(expected);
    },
  );
});

describe('getReturnToServiceDays', () => {
  it('runs from the first yellow or red to the green', () => {
    const history = computeHistory(
      ['green', 1],
      ['red', 2],
      ['yellow', 4],
      ['green', 7],
      ['green', 9],
    );

    expect(getReturnToServiceDays(history)).toBe(5);
  });

  it('excludes the days in service between two outages', () => {
    const history = computeHistory(
      ['red', 1],
      ['green', 2],
      ['yellow', 6],
      ['green', 8],
    );

    expect(getReturnToServiceDays(history)).toBe(3);
  });

  it('is null for an asset that was always green', () => {
    expect(getReturnToServiceDays(computeHistory(['green', 1]))).toBeNull();
  });

  it('is null for an asset that is out of service again', () => {
    const history = computeHistory(['red', 1], ['green', 2], ['yellow', 6]);

    expect(getReturnToServiceDays(history)).toBeNull();
  });

  it('is null when the green has an uncertain time', () => {
    const history = computeHistory(['red', 1], ['green', 2, true]);

    expect(getReturnToServiceDays(history)).toBeNull();
  });
});
