import {
  addDays,
  assessmentInputSchema,
  getStartOfDate,
  getTerritoryDate,
  type Assessment,
  type DisasterEvent,
  type Rating,
  type User,
} from '@standfast/domain';
import type { NewEvent } from '../../../src/backend/models/event.model';
import { createAssessment } from '../../../src/backend/services/assessment.service';
import { getTerritory } from '../../../src/backend/territory';
import { createAssessmentBody } from '../api/requests';
import { insertEventAssessments } from '../records/analysis-records';
import { insertAssets, insertEvent } from '../records/core-records';
import type { PreviewServer } from './preview-server';

const RATING_CYCLE: Rating[] = ['red', 'green', 'yellow', 'green', 'green'];
/** Not a multiple of the cycle's length, so that a reassessment changes the rating. */
const MAX_ASSET_COUNT = 301;

/** Inserts an active event that has `dailyCounts` assessments on its days, of which today is the last. */
export async function insertAssessedEvent(
  { dependencies }: PreviewServer,
  dailyCounts: number[],
  overrides: Partial<NewEvent> = {},
): Promise<DisasterEvent> {
  const { database, clock } = dependencies;
  const { utcOffsetMinutes } = getTerritory(dependencies);
  const today = getTerritoryDate(clock.now(), utcOffsetMinutes);
  const startDate = addDays(today, 1 - dailyCounts.length);
  const event = await insertEvent(database, { startDate, ...overrides });

  const captureTimes = dailyCounts.flatMap((assessmentCount, dayIndex) =>
    Array<string>(assessmentCount).fill(
      getStartOfDate(addDays(startDate, dayIndex), utcOffsetMinutes),
    ),
  );
  const assetIds = await insertAssets(
    database,
    Math.min(captureTimes.length, MAX_ASSET_COUNT),
  );
  await insertEventAssessments(
    database,
    event,
    captureTimes.map((capturedAt, index) => ({
      assetId: assetIds[index % assetIds.length],
      rating: RATING_CYCLE[index % RATING_CYCLE.length],
      capturedAt,
    })),
  );
  return event;
}

/** Calls the service, so the asset's rating changes too. */
export async function insertAssessment(
  server: PreviewServer,
  assessor: User,
  fields: Record<string, unknown>,
): Promise<Assessment> {
  const { record } = await createAssessment(
    server.dependencies,
    assessor,
    assessmentInputSchema.parse(createAssessmentBody(fields)),
    { sentAt: null, receivedAt: new Date().toISOString() },
  );
  return record;
}
