import { describe, expect, it } from 'vitest';
import { buildActionTask, type ActionSource } from './recommended-actions';

const TODAY = '2025-03-28';
const assessment: ActionSource = {
  id: 'assessment-1',
  assetId: 'asset-1',
  eventId: 'event-1',
  rating: 'yellow',
  recommendedActions: ['Tarp the roof', 'Replace the ceiling'],
};

describe('buildActionTask', () => {
  it('links the task to its action, asset and event', () => {
    expect(buildActionTask(assessment, 1, TODAY)).toMatchObject({
      title: 'Replace the ceiling',
      sourceAssessmentId: 'assessment-1',
      sourceActionIndex: 1,
      assetId: 'asset-1',
      eventId: 'event-1',
    });
  });

  it('sets dueDate to 7 days after today', () => {
    expect(buildActionTask(assessment, 0, TODAY).dueDate).toBe('2025-04-04');
  });

  it.each([
    ['green', 'normal'],
    ['yellow', 'normal'],
    ['red', 'high'],
  ] as const)('gives a %s rating priority %s', (rating, expectedPriority) => {
    const task = buildActionTask({ ...assessment, rating }, 0, TODAY);

    expect(task.priority).toBe(expectedPriority);
  });

  it('throws for an index that has no action', () => {
    expect(() => buildActionTask(assessment, 2, TODAY)).toThrow(
      'actionIndex must be less than 2, received 2',
    );
  });
});
