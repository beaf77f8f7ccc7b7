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
import { WIND_DAMAGE } from './catalogues/wind-damage';
import { declareEvent } from './events';
import { createRepairedFindings, pickFindings } from './findings';
import type { SeedContext } from './seed-context';

const DAYS_SINCE_START = 5;
const ASSESSED_FRACTION = 0.7;
const REASSESSMENT_PROBABILITY = 0.3;
const REASSESSMENT_DELAY_DAYS = 3;

/** The share of first assessments on each day, from the start date to today. */
const DAY_WEIGHTS = [8, 24, 29, 20, 13, 6].map((weight, dayIndex) => ({
  weight,
  value: dayIndex,
}));

/** The reading of a phone's clock after a reset, which the server does not trust. */
const RESET_CLOCK_TIME = '2001-01-01T00:12:00.000Z';

function planAssessments(
  context: SeedContext,
  event: DisasterEvent,
  asset: Asset,
): PlannedAssessment[] {
  const { random } = context;
  const dayIndex = random.helpers.weightedArrayElement(DAY_WEIGHTS);
  const findings = pickFindings(random, WIND_DAMAGE, asset.category);
  const firstAssessment = {
    asset,
    findings,
    capturedAt: pickDaylightTime(context, event, dayIndex),
  };

  const reassessmentDayIndex = dayIndex + REASSESSMENT_DELAY_DAYS;
  const isReassessed =
    findings.rating !== 'green' &&
    reassessmentDayIndex <= DAYS_SINCE_START &&
    random.datatype.boolean(REASSESSMENT_PROBABILITY);
  if (!isReassessed) {
    return [firstAssessment];
  }
  return [
    firstAssessment,
    {
      asset,
      findings:
        findings.rating === 'yellow'
          ? createRepairedFindings()
          : {
              ...findings,
              note: 'No change since the first visit. Barriers are still in place.',
            },
      capturedAt: pickDaylightTime(context, event, reassessmentDayIndex),
    },
  ];
}

function planUncertainAssessment(
  context: SeedContext,
  event: DisasterEvent,
  asset: Asset,
): PlannedAssessment {
  return {
    asset,
    findings: pickFindings(
      context.random,
      WIND_DAMAGE,
      asset.category,
      'yellow',
    ),
    capturedAt: RESET_CLOCK_TIME,
    receivedAt: pickDaylightTime(context, event, DAYS_SINCE_START - 1),
  };
}

export async function seedCyclone(
  context: SeedContext,
  assets: Asset[],
): Promise<AssessedEvent> {
  const event = await declareEvent(context, {
    name: 'Cyclone Ilka',
    type: 'cyclone',
    startDate: addDays(context.today, -DAYS_SINCE_START),
    areaName: 'Darwin and the Tiwi Islands',
    areaCircle: { lat: -11.9, lng: 130.8, radiusKm: 95 },
  });

  const assetsInArea = assets.filter(asset => isInEventArea(asset, event));
  const assessedAssets = context.random.helpers.arrayElements(
    assetsInArea,
    Math.round(assetsInArea.length * ASSESSED_FRACTION),
  );
  const assessments = await submitAssessments(
    context,
    event,
    assessedAssets.flatMap((asset, index) =>
      index === 0
        ? planUncertainAssessment(context, event, asset)
        : planAssessments(context, event, asset),
    ),
  );
  return { event, assessments };
}
