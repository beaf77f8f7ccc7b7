import { randomUUID } from 'node:crypto';
import {
  addDays,
  getTerritoryDate,
  type DamageLevel,
  type TaskPriority,
} from '@standfast/domain';
import { listAssessmentPhotoIds } from '../../src/backend/models/photo.model';
import {
  createTask,
  editTask,
  getTask,
} from '../../src/backend/services/task.service';
import { getDependenciesAt, type SeedContext } from './seed-context';
import type { TaskPlan } from './task-plans';
import { performStep } from './task-steps';

const URGENCIES: Record<
  DamageLevel,
  [priority: TaskPriority, daysUntilDue: number]
> = {
  0: ['low', 21],
  1: ['low', 14],
  2: ['normal', 7],
  3: ['high', 3],
  4: ['urgent', 2],
};

/** Creates the draft, or fills in the one that a red rating created. Returns its id. */
async function prepareDraft(
  context: SeedContext,
  { assessment, repair, times }: TaskPlan,
): Promise<string> {
  const [createdAt = assessment.syncedAt] = times;
  const dependencies = getDependenciesAt(context, createdAt);
  const { database } = dependencies;
  const details = {
    description: repair.description,
    attachedPhotoIds: await listAssessmentPhotoIds(
      database,
      assessment.assetId,
    ),
  };
  const redRatingTask = await database
    .selectFrom('tasks')
    .select('id')
    .where('assetId', '=', assessment.assetId)
    .where('eventId', '=', assessment.eventId)
    .executeTakeFirst();
  if (redRatingTask) {
    await editTask(dependencies, redRatingTask.id, details);
    return redRatingTask.id;
  }

  const [priority, daysUntilDue] = URGENCIES[assessment.damageLevel];
  const creationDate = getTerritoryDate(createdAt, context.utcOffsetMinutes);
  const { record } = await createTask(dependencies, context.coordinator, {
    ...details,
    id: randomUUID(),
    assetId: assessment.assetId,
    eventId: assessment.eventId,
    sourceAssessmentId: assessment.id,
    sourceActionIndex: null,
    title: repair.title,
    priority,
    dueDate: addDays(creationDate, daysUntilDue),
  });
  return record.id;
}

async function performScenario(
  context: SeedContext,
  plan: TaskPlan,
  taskId: string,
): Promise<void> {
  const { dependencies, coordinator } = context;
  for (const [stepIndex, stepName] of plan.scenario.entries()) {
    const time = plan.times[stepIndex + 1];
    if (time === undefined) {
      return;
    }
    const task = await getTask(dependencies, coordinator, taskId);
    await performStep(context, plan, task, stepName, time);
  }
}

export async function seedTasks(
  context: SeedContext,
  plans: TaskPlan[],
): Promise<void> {
  const plansByTaskId = new Map<string, TaskPlan>();
  // In sequence, so that the codes follow the order of the assessments.
  for (const plan of plans) {
    plansByTaskId.set(await prepareDraft(context, plan), plan);
  }
  await Promise.all(
    [...plansByTaskId].map(([taskId, plan]) =>
      performScenario(context, plan, taskId),
    ),
  );
}
