import type { Assessment } from '../contracts/assessment';
import type { CalendarDate } from '../contracts/fields';
import { DEFAULT_TASK_DURATION_DAYS, type TaskInput } from '../contracts/task';
import { addDays } from './calendar';

/** Omits the cost and the notes, because firms read the task. */
export type ActionSource = Pick<
  Assessment,
  'id' | 'assetId' | 'eventId' | 'rating' | 'recommendedActions'
>;

/** The draft task for one of an assessment's recommended actions. */
export function buildActionTask(
  { id, assetId, eventId, rating, recommendedActions }: ActionSource,
  actionIndex: number,
  today: CalendarDate,
): Omit<TaskInput, 'id'> {
  const title = recommendedActions[actionIndex];
  if (title === undefined) {
    throw new RangeError(
      `actionIndex must be less than ${recommendedActions.length}, received ${actionIndex}`,
    );
  }
  return {
    assetId,
    eventId,
    sourceAssessmentId: id,
    sourceActionIndex: actionIndex,
    title,
    description: '',
    priority: rating === 'red' ? 'high' : 'normal',
    dueDate: addDays(today, DEFAULT_TASK_DURATION_DAYS),
    attachedPhotoIds: [],
  };
}
