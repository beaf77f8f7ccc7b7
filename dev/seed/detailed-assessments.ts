import {
  buildActionTask,
  countDaysBetween,
  getTerritoryDate,
  type Assessment,
  type Timestamp,
} from '@standfast/domain';
import { voidAssessment } from '../../src/backend/services/assessment.service';
import {
  closeEvent,
  reopenEvent,
} from '../../src/backend/services/event.service';
import { markAssessmentReviewed } from '../../src/backend/services/recommendation.service';
import { createTask } from '../../src/backend/services/task.service';
import {
  pickDaylightTime,
  submitAssessment,
  submitAssessments,
  type AssessedEvent,
  type PlannedAssessment,
} from './assessments';
import {
  DETAILED_FINDINGS,
  type DetailedFindingsTemplate,
} from './catalogues/detailed-findings';
import { getDependenciesAt, type SeedContext } from './seed-context';

const CYCLONE_ASSESSMENT_COUNT = 14;
const FLOOD_ASSESSMENT_COUNT = 6;
/** Of the cyclone's assessments: how many have a task for their first action, and how many are reviewed. */
const CONVERTED_COUNT = 4;
const REVIEWED_COUNT = 7;
const COST_ROUNDING = 500;
const MS_PER_MINUTE = 60_000;

type Details = NonNullable<PlannedAssessment['details']>;
type DetailedPlan = PlannedAssessment & { details: Details };

function addMinutes(time: Timestamp, minuteCount: number): Timestamp {
  return new Date(Date.parse(time) + minuteCount * MS_PER_MINUTE).toISOString();
}

function planDetails(
  { random }: SeedContext,
  { elements, typicalCost, recommendedActions }: DetailedFindingsTemplate,
): Details {
  return {
    findings: {
      elements: elements.map(([element, condition, note]) => ({
        element,
        condition,
        note,
      })),
      estCost: random.number.int({
        min: typicalCost * 0.7,
        max: typicalCost * 1.3,
        multipleOf: COST_ROUNDING,
      }),
      recommendedActions,
    },
    photos: elements.flatMap(([element, , , sceneName]) =>
      sceneName
        ? { id: random.string.uuid(), element, sceneName, framing: 'closeUp' }
        : [],
    ),
  };
}

/**
 * Plans a visit on the day after a damaged asset's only assessment, with the same rating.
 * Red critical assets are skipped, because another red would create another urgent task.
 */
async function planDetailedAssessments(
  context: SeedContext,
  { event, assessments }: AssessedEvent,
): Promise<DetailedPlan[]> {
  const criticalAssets = await context.dependencies.database
    .selectFrom('assets')
    .select('id')
    .where('criticality', '=', 'critical')
    .execute();

  return assessments.flatMap(assessment => {
    const {
      assetId,
      lat,
      lng,
      rating,
      damageLevel,
      hazards,
      restrictions,
      sceneNames,
    } = assessment;
    const template = sceneNames[0] && DETAILED_FINDINGS[sceneNames[0]];
    const date = getTerritoryDate(
      assessment.capturedAt,
      context.utcOffsetMinutes,
    );
    const isRecent = countDaysBetween(date, context.today) < 2;
    const isReassessed = assessments.some(
      other => other.assetId === assetId && other !== assessment,
    );
    const isRedCritical =
      rating === 'red' && criticalAssets.some(({ id }) => id === assetId);
    if (!template || isRecent || isReassessed || isRedCritical) {
      return [];
    }
    return {
      asset: { id: assetId, lat, lng },
      findings: {
        rating,
        damageLevel,
        hazards,
        restrictions,
        sceneNames,
        note: 'Inspected with the site contact. The rapid rating stands until the repairs are done.',
      },
      details: planDetails(context, template),
      capturedAt: pickDaylightTime(
        context,
        event,
        countDaysBetween(event.startDate, date) + 1,
      ),
    };
  });
}

async function convertFirstAction(
  context: SeedContext,
  assessment: Assessment,
): Promise<void> {
  const createdAt = addMinutes(assessment.syncedAt, 40);
  const date = getTerritoryDate(createdAt, context.utcOffsetMinutes);
  await createTask(getDependenciesAt(context, createdAt), context.coordinator, {
    ...buildActionTask(assessment, 0, date),
    id: context.random.string.uuid(),
  });
}

async function reviewAssessments(
  context: SeedContext,
  assessments: Assessment[],
): Promise<void> {
  await Promise.all(
    assessments.map(({ id, syncedAt }) =>
      markAssessmentReviewed(
        getDependenciesAt(context, addMinutes(syncedAt, 45)),
        id,
      ),
    ),
  );
}

/** Submits an earlier copy of `plan` with ten times its cost, and voids that copy. */
async function seedVoidedAssessment(
  context: SeedContext,
  { event }: AssessedEvent,
  plan: DetailedPlan,
): Promise<void> {
  const { findings } = plan.details;
  const { id } = await submitAssessment(context, event, {
    ...plan,
    details: {
      findings: { ...findings, estCost: (findings.estCost ?? 0) * 10 },
      photos: [],
    },
    capturedAt: addMinutes(plan.capturedAt, -15),
  });
  await voidAssessment(
    getDependenciesAt(context, addMinutes(plan.capturedAt, 30)),
    context.coordinator,
    id,
    {
      reason:
        'The estimate has an extra zero. A corrected assessment replaces it.',
    },
  );
}

async function seedCycloneAssessments(
  context: SeedContext,
  cyclone: AssessedEvent,
): Promise<void> {
  const plans = (await planDetailedAssessments(context, cyclone)).slice(
    0,
    CYCLONE_ASSESSMENT_COUNT,
  );
  const assessments = await submitAssessments(context, cyclone.event, plans);
  for (const assessment of assessments.slice(0, CONVERTED_COUNT)) {
    await convertFirstAction(context, assessment);
  }
  await reviewAssessments(context, assessments.slice(-REVIEWED_COUNT));
  const [latestPlan] = plans.toSorted((first, second) =>
    second.capturedAt.localeCompare(first.capturedAt),
  );
  if (latestPlan) {
    await seedVoidedAssessment(context, cyclone, latestPlan);
  }
}

/** The event is reopened meanwhile, or each assessment would be stored as arriving after closing. */
async function seedFloodAssessments(
  context: SeedContext,
  flood: AssessedEvent,
): Promise<void> {
  const { event } = flood;
  const plans = (await planDetailedAssessments(context, flood)).slice(
    0,
    FLOOD_ASSESSMENT_COUNT,
  );
  await reopenEvent(context.dependencies, event.id);
  await reviewAssessments(
    context,
    await submitAssessments(context, event, plans),
  );
  await closeEvent(
    getDependenciesAt(context, event.closedAt ?? context.now),
    event.id,
  );
}

export async function seedDetailedAssessments(
  context: SeedContext,
  cyclone: AssessedEvent,
  flood: AssessedEvent,
): Promise<void> {
  await seedFloodAssessments(context, flood);
  await seedCycloneAssessments(context, cyclone);
}
