import { eventAnalysisSchema, type EventAnalysis } from '@standfast/domain';
import {
  insertEventAssessments,
  type AssessmentFields,
} from './analysis-records';
import { it as baseIt } from './api-fixtures';
import { createSignedInClient } from './api-requests';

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
  });
