import { expect, it } from 'vitest';
import {
  createAssessmentRecord,
  TEST_TERRITORY,
} from '../../../../tests/support/phone/replica-records';
import { buildAssetHistory } from './asset-history';

function createEntry(rating, day, overrides = {}) {
  return {
    ...createAssessmentRecord({
      assetId: 'asset',
      eventId: 'event',
      rating,
      capturedAt: `2025-03-${day}T02:00:00.000Z`,
      voidedAt: null,
    }),
    syncStatus: 'replicated',
    photos: [],
    ...overrides,
  };
}

function buildHistory(assessments, tasks = []) {
  return buildAssetHistory(assessments, tasks, TEST_TERRITORY.utcOffsetMinutes);
}

it('runs from the first rating through the repair to the return to service', () => {
  const task = { id: 'task', statusChangedAt: '2025-03-15T02:00:00.000Z' };

  const history = buildHistory(
    [createEntry('red', 10), createEntry('green', 19)],
    [task],
  );

  expect(history).toMatchObject([
    { kind: 'returnToService', dayCount: 9 },
    { kind: 'assessment', assessment: { rating: 'green' } },
    { kind: 'repair' },
    { kind: 'assessment', assessment: { rating: 'red' } },
  ]);
});

it.for([
  { voidedAt: '2025-03-20T00:00:00.000Z' },
  { isTimeUncertain: true },
  { syncStatus: 'failed' },
])('has no return to service for a green with %j', overrides => {
  const history = buildHistory([
    createEntry('red', 10),
    createEntry('green', 19, overrides),
  ]);

  expect(history.map(({ kind }) => kind)).toEqual(['assessment', 'assessment']);
});

it("lists a queued assessment first when the phone's clock is behind", () => {
  const queuedEntry = createEntry('red', 10, { syncStatus: 'pending' });

  const history = buildHistory([createEntry('green', 19), queuedEntry]);

  expect(history[0]?.id).toBe(queuedEntry.id);
});
