import {
  addDays,
  isInEventArea,
  type Asset,
  type DisasterEvent,
} from '@standfast/domain';
import {
  pickDaylightTime,
  submitAssessments,
  type AssessedEvent,
  type PlannedAssessment,
} from './assessments';
import { FLOOD_DAMAGE } from './catalogues/flood-damage';
import { WIND_DAMAGE } from './catalogues/wind-damage';
import { closeEventOnDate, declareEvent } from './events';
import { createRepairedFindings, pickFindings } from './findings';
import type { SeedContext } from './seed-context';

const FLOOD_DURATION_DAYS = 32;
const STORM_DURATION_DAYS = 4;
const STORM_ASSESSMENT_COUNT = 20;

/** Every yellow asset is rated green later. One of those ratings arrives after closing. */
export async function seedFlood(
  context: SeedContext,
  assets: Asset[],
): Promise<AssessedEvent> {
  const { random, lastYear } = context;
  const event = await declareEvent(context, {
    name: 'Katherine River Flood',
    type: 'flood',
    startDate: `${lastYear}-02-17`,
    areaName: 'Katherine',
    areaCircle: { lat: -14.465, lng: 132.263, radiusKm: 15 },
  });

  const firstAssessments = assets
    .filter(asset => isInEventArea(asset, event))
    .map((asset): PlannedAssessment => ({
      asset,
      findings: pickFindings(random, FLOOD_DAMAGE, asset.category),
      capturedAt: pickDaylightTime(
        context,
        event,
        random.number.int({ min: 2, max: 6 }),
      ),
    }));
  const reassessments = firstAssessments
    .filter(({ findings }) => findings.rating === 'yellow')
    .map(({ asset }): PlannedAssessment => ({
      asset,
      findings: createRepairedFindings(),
      capturedAt: pickDaylightTime(
        context,
        event,
        FLOOD_DURATION_DAYS - random.number.int({ min: 1, max: 10 }),
      ),
    }));
  const lateAssessments = reassessments.slice(0, 1).map(assessment => ({
    ...assessment,
    receivedAt: pickDaylightTime(context, event, FLOOD_DURATION_DAYS + 1),
  }));

  const assessments = await submitAssessments(context, event, [
    ...firstAssessments,
    ...reassessments.slice(1),
  ]);
  const closedEvent = await closeEventOnDate(
    context,
    event,
    addDays(event.startDate, FLOOD_DURATION_DAYS),
  );
  await submitAssessments(context, event, lateAssessments);
  return { event: closedEvent, assessments };
}

/** Leaves green ratings inside the cyclone's area that are older than the cyclone. */
export async function seedStorm(
  context: SeedContext,
  assets: Asset[],
): Promise<DisasterEvent> {
  const { random, lastYear } = context;
  const event = await declareEvent(context, {
    name: 'Northern Suburbs Storm',
    type: 'storm',
    startDate: `${lastYear}-11-09`,
    areaName: 'Malak, Karama and Marrara',
    areaCircle: { lat: -12.398, lng: 130.905, radiusKm: 3 },
  });

  const assessedAssets = random.helpers.arrayElements(
    assets.filter(asset => isInEventArea(asset, event)),
    STORM_ASSESSMENT_COUNT,
  );
  await submitAssessments(
    context,
    event,
    assessedAssets.map(asset => ({
      asset,
      findings: pickFindings(random, WIND_DAMAGE, asset.category, 'green'),
      capturedAt: pickDaylightTime(context, event, 1),
    })),
  );
  return closeEventOnDate(
    context,
    event,
    addDays(event.startDate, STORM_DURATION_DAYS),
  );
}
