import {
  addDays,
  type Assessment,
  type Asset,
  type DetailedFindings,
  type DisasterEvent,
  type Timestamp,
} from '@standfast/domain';
import { createAssessment } from '../../src/backend/services/assessment.service';
import type { IllustratedFindings } from './findings';
import { pickPositionNear } from './geography';
import { planPhotos, uploadPhotos, type PlannedPhoto } from './photos';
import {
  getDependenciesAt,
  getTimestamp,
  type SeedContext,
} from './seed-context';

const DAYLIGHT_HOURS = { min: 7.25, max: 18 };
const MAX_OFFSET_FROM_ASSET_METRES = 20;

export interface PlannedAssessment {
  asset: Pick<Asset, 'id' | 'lat' | 'lng'>;
  findings: IllustratedFindings;
  /** Makes it a detailed assessment. */
  details?: { findings: DetailedFindings; photos: PlannedPhoto[] };
  /** The reading of the phone's clock. */
  capturedAt: Timestamp;
  /** Defaults to `capturedAt`. */
  receivedAt?: Timestamp;
}

export type SubmittedAssessment = Assessment &
  Pick<IllustratedFindings, 'sceneNames'>;

export interface AssessedEvent {
  event: DisasterEvent;
  assessments: SubmittedAssessment[];
}

/** `dayIndex` counts from the event's start. A time in the future moves to the day before. */
export function pickDaylightTime(
  context: SeedContext,
  event: DisasterEvent,
  dayIndex: number,
): Timestamp {
  const date = addDays(event.startDate, dayIndex);
  const hour = context.random.number.float(DAYLIGHT_HOURS);
  const time = getTimestamp(context, date, hour);
  return time <= context.now
    ? time
    : getTimestamp(context, addDays(date, -1), hour);
}

export async function submitAssessment(
  context: SeedContext,
  event: DisasterEvent,
  {
    asset,
    findings,
    details,
    capturedAt,
    receivedAt = capturedAt,
  }: PlannedAssessment,
): Promise<SubmittedAssessment> {
  const { random } = context;
  const { sceneNames, ...observations } = findings;
  const assessor = random.helpers.arrayElement(context.assessors);
  const photos = details?.photos ?? planPhotos(random, sceneNames);

  const { record } = await createAssessment(
    getDependenciesAt(context, receivedAt),
    assessor,
    {
      ...observations,
      ...pickPositionNear(random, asset, MAX_OFFSET_FROM_ASSET_METRES),
      id: random.string.uuid(),
      assetId: asset.id,
      eventId: event.id,
      type: details ? 'detailed' : 'rapid',
      elements: [],
      estCost: null,
      recommendedActions: [],
      ...details?.findings,
      accuracyMetres: random.number.int({ min: 4, max: 18 }),
      capturedAt,
      previousRatedAt: null,
      knownWarnings: null,
    },
    { sentAt: null, receivedAt },
  );
  await uploadPhotos(context, assessor, record, photos);
  return { ...record, sceneNames };
}

/** Runs concurrently: an asset's rating does not depend on the order of arrival. */
export function submitAssessments(
  context: SeedContext,
  event: DisasterEvent,
  assessments: PlannedAssessment[],
): Promise<SubmittedAssessment[]> {
  return Promise.all(
    assessments.map(assessment => submitAssessment(context, event, assessment)),
  );
}
