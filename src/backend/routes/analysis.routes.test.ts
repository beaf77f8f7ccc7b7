import { describe, expect, vi } from 'vitest';
import { it } from '../../../tests/support/fixtures/analysis-fixtures';
import { createVoidFields } from '../../../tests/support/records/analysis-records';
import { insertEvent } from '../../../tests/support/records/core-records';

describe('GET /events/:id/analysis', () => {
  it('returns null medians for an event without records', async ({
    fetchAnalysis,
  }) => {
    expect(await fetchAnalysis()).toMatchObject({
      medianCompletionDays: null,
      medianReturnToServiceDays: null,
    });
  });

  it('counts a voided assessment nowhere', async ({
    event,
    insertAssessments,
    fetchAnalysis,
  }) => {
    const expectedAnalysis = await fetchAnalysis();

    await insertAssessments({
      rating: 'red',
      estCost: 9000,
      ...createVoidFields(event),
    });

    expect(await fetchAnalysis()).toEqual(expectedAnalysis);
  });

  it("ignores another event's assessments", async ({
    database,
    insertAssessments,
    fetchAnalysis,
  }) => {
    const expectedAnalysis = await fetchAnalysis();
    const otherEvent = await insertEvent(database);

    await insertAssessments({
      eventId: otherEvent.id,
      rating: 'red',
      estCost: 9000,
    });

    expect(await fetchAnalysis()).toEqual(expectedAnalysis);
  });
});

describe('assessmentsPerDay', () => {
  it('has every day from the start to today, with zeros', async ({
    insertAssessments,
    fetchAnalysis,
  }) => {
    await insertAssessments(
      { capturedAt: '2025-03-02T01:00:00Z' },
      { capturedAt: '2025-03-02T05:00:00Z' },
    );

    const { assessmentsPerDay } = await fetchAnalysis();

    expect(assessmentsPerDay).toEqual([
      { date: '2025-03-01', count: 0 },
      { date: '2025-03-02', count: 2 },
      { date: '2025-03-03', count: 0 },
      { date: '2025-03-04', count: 0 },
    ]);
  });

  it.for(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'counts 14:45 UTC on the next Darwin day when the server runs in %s',
    async (timeZone, { insertAssessments, fetchAnalysis }) => {
      vi.stubEnv('TZ', timeZone);
      await insertAssessments(
        { capturedAt: '2025-03-01T14:29:59Z' },
        { capturedAt: '2025-03-02T14:45:00Z' },
      );

      const { assessmentsPerDay } = await fetchAnalysis();

      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
        timeZone,
      );
      expect(assessmentsPerDay.filter(day => day.count > 0)).toEqual([
        { date: '2025-03-01', count: 1 },
        { date: '2025-03-03', count: 1 },
      ]);
    },
  );

  it('ends on the closing day of a closed event', async ({
    database,
    fetchAnalysis,
  }) => {
    const { id: eventId } = await insertEvent(database, {
      status: 'closed',
      endDate: '2025-03-02',
      closedAt: '2025-03-02T05:00:00Z',
    });

    const { assessmentsPerDay } = await fetchAnalysis({ eventId });

    expect(assessmentsPerDay.map(day => day.date)).toEqual([
      '2025-03-01',
      '2025-03-02',
    ]);
  });

  it('includes an assessment from before the start date', async ({
    insertAssessments,
    fetchAnalysis,
  }) => {
    await insertAssessments({ capturedAt: '2025-02-27T01:00:00Z' });

    const { assessmentsPerDay } = await fetchAnalysis();

    expect(assessmentsPerDay[0]).toEqual({ date: '2025-02-27', count: 1 });
  });

  it.for(['1900-01-01', '9999-12-31'])(
    'spans only the assessments when the start date is %s',
    async (startDate, { database, insertAssessments, fetchAnalysis }) => {
      const { id: eventId } = await insertEvent(database, { startDate });
      await insertAssessments(
        { eventId, capturedAt: '2025-03-01T01:00:00Z' },
        { eventId, capturedAt: '2025-03-03T01:00:00Z' },
      );

      const { assessmentsPerDay } = await fetchAnalysis({ eventId });

      expect(assessmentsPerDay.map(day => day.count)).toEqual([1, 0, 1]);
    },
  );

  it('is empty before the event starts', async ({ fetchAnalysis }) => {
    const analysis = await fetchAnalysis({ time: '2025-02-28T01:00:00Z' });

    expect(analysis.assessmentsPerDay).toEqual([]);
  });
});
