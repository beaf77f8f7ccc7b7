import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HAZARDS, RATINGS, type Rating } from '../contracts/safety';
import {
  computeSafetyStatus,
  isSaferRating,
  type RatingEvidence,
} from './safety-status';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const MORNING = '2025-03-10T09:00:00.000Z';
const NOON = '2025-03-10T12:00:00.000Z';
const EVENING = '2025-03-10T18:00:00.000Z';

function createEvidence(
  rating: Rating,
  capturedAt: string,
  overrides: Partial<RatingEvidence> = {},
): RatingEvidence {
  return {
    id: `${rating} ${capturedAt}`,
    rating,
    capturedAt,
    hazards: [],
    restrictions: '',
    isTimeUncertain: false,
    ...overrides,
  };
}

// Few distinct timestamps, so that ties are common.
const evidenceArbitrary = fc.record({
  id: fc.uuid(),
  rating: fc.constantFrom(...RATINGS),
  hazards: fc.subarray([...HAZARDS]),
  restrictions: fc.constantFrom('', 'No entry', 'Hard hats\nNo entry'),
  capturedAt: fc.constantFrom(MORNING, NOON, EVENING),
  isTimeUncertain: fc.boolean(),
});
const historyArbitrary = fc.uniqueArray(evidenceArbitrary, {
  selector: evidence => evidence.id,
});

describe('computeSafetyStatus', () => {
  it('has no rating without assessments', () => {
    expect(computeSafetyStatus([]).latestRating).toBeNull();
  });

  it('takes every field from the latest assessment', () => {
    const status = computeSafetyStatus([
      createEvidence('green', NOON),
      createEvidence('red', MORNING, {
        hazards: ['collapse'],
        restrictions: 'No entry',
      }),
    ]);

    expect(status).toEqual({
      latestRating: 'green',
      ratedAt: NOON,
      hazards: [],
      restrictions: '',
    });
  });

  it('keeps the more severe rating and all warnings when capturedAt is equal', () => {
    const status = computeSafetyStatus([
      createEvidence('red', NOON, {
        hazards: ['collapse'],
        restrictions: 'No entry',
      }),
      createEvidence('yellow', NOON, {
        hazards: ['asbestos'],
        restrictions: 'Wear a mask',
      }),
    ]);

    expect(status).toMatchObject({
      latestRating: 'red',
      hazards: ['collapse', 'asbestos'],
      restrictions: 'No entry\nWear a mask',
    });
  });

  it('removes only the warnings that the later assessor was shown', () => {
    const status = computeSafetyStatus([
      createEvidence('red', MORNING, {
        hazards: ['collapse', 'liveWires'],
        restrictions: 'No entry\nKeep off the lawn',
      }),
      createEvidence('yellow', NOON, {
        knownWarnings: { hazards: ['collapse'], restrictions: 'No entry' },
      }),
    ]);

    expect(status).toMatchObject({
      hazards: ['liveWires'],
      restrictions: 'Keep off the lawn',
    });
  });

  it('applies a more severe rating with an uncertain timestamp', () => {
    const status = computeSafetyStatus([
      createEvidence('green', MORNING),
      createEvidence('red', NOON, { isTimeUncertain: true }),
    ]);

    expect(status).toMatchObject({ latestRating: 'red', ratedAt: NOON });
  });

  it('does not depend on the order of the assessments', () => {
    const property = fc.property(
      historyArbitrary,
      fc.gen(),
      (history, generate) => {
        const shuffledHistory = generate(
          fc.shuffledSubarray<RatingEvidence>,
          history,
          { minLength: history.length },
        );

        expect(computeSafetyStatus(shuffledHistory)).toEqual(
          computeSafetyStatus(history),
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never becomes safer through an uncertain timestamp', () => {
    const property = fc.property(
      historyArbitrary,
      evidenceArbitrary,
      (history, evidence) => {
        const before = computeSafetyStatus(history);

        const after = computeSafetyStatus([
          ...history,
          { ...evidence, isTimeUncertain: true },
        ]);

        expect(after.latestRating).toBeOneOf([
          before.latestRating,
          ...RATINGS.filter(rating =>
            isSaferRating(before.latestRating ?? 'green', rating),
          ),
        ]);
        expect(after.hazards).toEqual(expect.arrayContaining(before.hazards));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isSaferRating', () => {
  it.for([
    ['green', 'yellow', true],
    ['yellow', 'red', true],
    ['red', 'red', false],
    ['red', 'green', false],
    ['green', null, false],
  ] as const)(
    'compares %s with %s as %s',
    ([rating, currentRating, expected]) => {
      expect(isSaferRating(rating, currentRating)).toBe(expected);
    },
  );
});
