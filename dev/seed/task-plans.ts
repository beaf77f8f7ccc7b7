import {
  addDays,
  getTerritoryDate,
  type Assessment,
  type Timestamp,
} from '@standfast/domain';
import type { AssessedEvent, SubmittedAssessment } from './assessments';
import type { Trade } from './catalogues/contractor-profiles';
import { REPAIRS, type Repair } from './catalogues/repairs';
import type { ContractorUsers } from './contractors';
import { getTimestamp, type SeedContext } from './seed-context';
import { getScenario, VERIFIED, type Scenario } from './task-scenarios';
import type { TaskDetails } from './task-steps';

const MAX_TASKS_PER_EVENT = 70;
const MAX_REPAIR_DAYS = 12;
/** Every 10 minutes from 07:00 to 18:00. */
const WORKING_HOURS = Array.from({ length: 67 }, (_, index) => 7 + index / 6);
/** One in this many of a firm's tasks is assigned to its last staff member, and the rest to its first. */
const OTHER_ASSIGNEE_INTERVAL = 6;

export interface TaskPlan extends TaskDetails {
  assessment: Assessment;
  scenario: Scenario;
  /** The time of creation, then of each step. A recent assessment leaves too few for every step. */
  times: Timestamp[];
}

interface Damage {
  assessment: Assessment;
  repair: Repair;
  /** The time of the asset's later green rating, if it has one. */
  clearedAt: Timestamp | undefined;
}

/** Returns one entry per damaged asset, oldest first. */
function listDamage(assessments: SubmittedAssessment[]): Damage[] {
  const sortedAssessments = assessments.toSorted((first, second) =>
    first.syncedAt.localeCompare(second.syncedAt),
  );
  return sortedAssessments.flatMap(assessment => {
    const [sceneName] = assessment.sceneNames;
    const repair = sceneName && REPAIRS[sceneName];
    const history = sortedAssessments.filter(
      ({ assetId }) => assetId === assessment.assetId,
    );
    if (!repair || history[0] !== assessment) {
      return [];
    }
    const clearance = history.find(({ rating }) => rating === 'green');
    return { assessment, repair, clearedAt: clearance?.capturedAt };
  });
}

function pickWorkingTimes(
  context: SeedContext,
  { assessment, clearedAt }: Damage,
  timeCount: number,
): Timestamp[] {
  const { syncedAt } = assessment;
  const startDate = getTerritoryDate(syncedAt, context.utcOffsetMinutes);
  const dayCount = context.random.number.int({ min: 2, max: MAX_REPAIR_DAYS });
  const times = Array.from({ length: dayCount }, (_, dayIndex) =>
    addDays(startDate, dayIndex),
  )
    .flatMap(date =>
      WORKING_HOURS.map(hour => getTimestamp(context, date, hour)),
    )
    .filter(time => time > syncedAt && time < (clearedAt ?? context.now));
  return context.random.helpers.arrayElements(times, timeCount).sort();
}

export function planTasks(
  context: SeedContext,
  usersByTrade: Record<Trade, ContractorUsers>,
  { event, assessments }: AssessedEvent,
): TaskPlan[] {
  const damageList = listDamage(assessments).slice(0, MAX_TASKS_PER_EVENT);
  const unrepairedDamage = damageList.filter(
    ({ clearedAt }) => event.status === 'active' && clearedAt === undefined,
  );

  return damageList.map(damage => {
    const { assessment, repair } = damage;
    const { lead, staff } = usersByTrade[repair.trade];
    const taskIndex = unrepairedDamage
      .filter(other => other.repair.trade === repair.trade)
      .indexOf(damage);
    const scenario =
      taskIndex === -1 ? VERIFIED : getScenario(repair.trade, taskIndex);
    const hasOtherAssignee =
      taskIndex > 0 && taskIndex % OTHER_ASSIGNEE_INTERVAL === 0;
    return {
      assessment,
      repair,
      position: { lat: assessment.lat, lng: assessment.lng },
      lead,
      assignee: staff.at(hasOtherAssignee ? -1 : 0) ?? lead,
      scenario,
      times: pickWorkingTimes(context, damage, scenario.length + 1),
    };
  });
}
