import { randomUUID } from 'node:crypto';
import {
  TASK_TRANSITIONS,
  type Position,
  type RequestTimes,
  type Task,
  type TaskAction,
  type TaskUpdateInput,
  type Timestamp,
  type User,
} from '@standfast/domain';
import { assignTask } from '../../src/backend/services/task-assignee.service';
import { transitionTask } from '../../src/backend/services/task-transition.service';
import { createTaskUpdate } from '../../src/backend/services/task-update.service';
import type { Repair } from './catalogues/repairs';
import { uploadIllustration } from './photos';
import { getDependenciesAt, type SeedContext } from './seed-context';

export type StepName = TaskAction | TaskUpdateInput['kind'] | 'assign';

export interface TaskDetails {
  repair: Repair;
  position: Position;
  lead: User;
  assignee: User;
}

const STEP_TEXTS: Partial<Record<StepName, string>> = {
  comment:
    'The site contact can let you in from 7 am. Call me if anything else needs doing.',
  decline: 'No crew available',
  complete: 'All done, and the site is tidy.',
  reopen:
    'Offcuts and fixings are still lying around the site. Please clear them and send a new photo.',
  cancel: 'The council crew has already done this.',
};

function getStepActor(
  { coordinator }: SeedContext,
  { lead, assignee }: TaskDetails,
  stepName: StepName,
): User {
  const contractorActors: Partial<Record<StepName, User>> = {
    accept: lead,
    decline: lead,
    assign: lead,
    start: assignee,
    progress: assignee,
    complete: assignee,
  };
  return contractorActors[stepName] ?? coordinator;
}

/** Performs one step of a scenario at `time`. The task's `status` and `revision` must be current. */
export async function performStep(
  context: SeedContext,
  details: TaskDetails,
  { id: taskId, status, revision }: Task,
  stepName: StepName,
  time: Timestamp,
): Promise<unknown> {
  const dependencies = getDependenciesAt(context, time);
  const actor = getStepActor(context, details, stepName);
  const times: RequestTimes = { sentAt: null, receivedAt: time };
  const write = { id: randomUUID(), createdAt: time, revision };
  const text =
    stepName === 'progress'
      ? details.repair.progressNote
      : (STEP_TEXTS[stepName] ?? '');

  if (stepName === 'assign') {
    const input = { ...write, assigneeId: details.assignee.id };
    return assignTask(dependencies, actor, taskId, input, times);
  }
  if (stepName === 'comment' || stepName === 'progress') {
    const input = {
      ...write,
      taskId,
      text,
      kind: stepName,
      fromStatus: null,
      toStatus: null,
    };
    return createTaskUpdate(dependencies, actor, input, times);
  }

  if (stepName === 'complete') {
    await uploadIllustration(context, actor, time, {
      ...details.position,
      id: randomUUID(),
      sceneName: details.repair.completedSceneName,
      framing: 'wide',
      ownerType: 'task',
      ownerId: taskId,
      takenAt: time,
      element: null,
      taskUpdateId: write.id,
    });
  }
  const input = {
    ...write,
    text,
    fromStatus: status,
    toStatus: TASK_TRANSITIONS[stepName].toStatus,
    contractorId: details.lead.contractorId,
  };
  return transitionTask(dependencies, actor, taskId, input, times);
}
