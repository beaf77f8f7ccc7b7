import { eventAnalysisSchema, type EventAnalysis } from '@standfast/domain';
import {
  getEventTime,
  insertEventAssessments,
  insertTaskWithHistory,
  type AssessmentFields,
  type StatusStep,
} from './analysis-records';
import { it as baseIt } from './api-fixtures';
import { createSignedInClient } from './api-requests';
import { insertContractor } from './records';

/** Noon in Darwin on 4 March 2025, the fourth day of the `event` fixture. */
const DEFAULT_ANALYSIS_TIME = '2025-03-04T02:30:00.000Z';

export const it = baseIt
  /** Inserts assessments under `event`, by default of `asset`. */
  .extend('insertAssessments', ({ database, event, asset }) => {
    return (...assessments: Partial<AssessmentFields>[]) =>
      insertEventAssessments(
        database,
        event,
        assessments.map(fields => ({ assetId: asset.id, ...fields })),
      );
  })
  /** Sets the server's clock to `time`, then requests the analysis as a coordinator. */
  .extend('fetchAnalysis', ({ server, event }) => {
    return async ({
      eventId = event.id,
      time = DEFAULT_ANALYSIS_TIME,
    } = {}): Promise<EventAnalysis> => {
      server.clock.setTime(time);
      const client = await createSignedInClient(server, {
        role: 'coordinator',
      });
      const response = await client
        .get(`/events/${eventId}/analysis`)
        .expect(200);
      return eventAnalysisSchema.strict().parse(response.body);
    };
  })
  .extend('roofer', ({ database }) => insertContractor(database))
  .extend('electrician', ({ database }) =>
    insertContractor(database, { name: 'Arafura Electrical' }),
  )
  .extend('insertRooferTask', ({ database, event, roofer }) => {
    return (steps: StatusStep[]) =>
      insertTaskWithHistory(database, event, roofer.id, steps);
  })
  .extend('fetchMedianDays', ({ event, fetchAnalysis }) => async () => {
    const analysis = await fetchAnalysis({ time: getEventTime(event, 30) });
    return analysis.medianCompletionDays;
  })
  /** The electrician has the task for 3 days and declines; the roofer then takes 2 days. */
  .extend('insertReallocatedTask', ({ insertRooferTask, electrician }) => {
    return () =>
      insertRooferTask([
        ['allocated', 0, electrician.id],
        ['declined', 3, electrician.id],
        ['allocated', 3],
        ['accepted', 3],
        ['inProgress', 4],
        ['completed', 5],
      ]);
  });
