import type {
  Task,
  TaskNotificationKind,
  UserNotification,
} from '@standfast/domain';
import { truncateText } from '../truncate-text';

type NotificationText = Pick<UserNotification, 'title' | 'body'>;

export interface NotificationSubject {
  task: Pick<Task, 'code' | 'title'>;
  /** The number of tasks in a bulk allocation, of which `task` is the first. */
  taskCount: number;
  assetName: string;
  /** Empty when no firm is concerned. */
  contractorName: string;
  /** The text of the transition, such as a decline reason. */
  comment: string;
}

/** The task's timeline has the whole comment. */
const MAX_COMMENT_LENGTH = 160;

function describeAllocation({
  task,
  taskCount,
  assetName,
}: NotificationSubject): NotificationText {
  return taskCount === 1
    ? {
        title: `New job at ${assetName}`,
        body: `${task.code} “${task.title}” is yours to accept or decline.`,
      }
    : {
        title: `${taskCount} new jobs`,
        body: `${task.code} at ${assetName} and ${taskCount - 1} more are yours to accept or decline.`,
      };
}

function describeTrigger(
  kind: TaskNotificationKind,
  subject: NotificationSubject,
): NotificationText {
  const { task, assetName, contractorName } = subject;
  const taskName = `${task.code} “${task.title}”`;
  switch (kind) {
    case 'redRating':
      return {
        title: `${assetName} rated unsafe`,
        body: `Urgent task ${task.code} is ready to allocate.`,
      };
    case 'allocate':
      return describeAllocation(subject);
    case 'assign':
      return {
        title: `Your job at ${assetName}`,
        body: `${taskName} is assigned to you.`,
      };
    case 'decline':
      return {
        title: `Job declined at ${assetName}`,
        body: `${contractorName} declined ${taskName}.`,
      };
    case 'complete':
      return {
        title: `Ready to verify at ${assetName}`,
        body: `${contractorName} completed ${taskName}.`,
      };
    case 'reopen':
      return {
        title: `More work needed at ${assetName}`,
        body: `${taskName} was reopened.`,
      };
    case 'recall':
      return {
        title: `Job recalled at ${assetName}`,
        body: `Stop work on ${taskName}.`,
      };
    case 'cancel':
      return {
        title: `Job cancelled at ${assetName}`,
        body: `Stop work on ${taskName}.`,
      };
  }
}

export function formatNotification(
  kind: TaskNotificationKind,
  subject: NotificationSubject,
): NotificationText {
  const { title, body } = describeTrigger(kind, subject);
  const comment = truncateText(subject.comment, MAX_COMMENT_LENGTH);
  return { title, body: `${body} ${comment}`.trimEnd() };
}

export interface OverdueSubject extends Pick<
  NotificationSubject,
  'task' | 'assetName'
> {
  /** The number of overdue tasks, of which `task` has the earliest due date. */
  taskCount: number;
  overdueDayCount: number;
}

export function formatOverdueDigest({
  task,
  taskCount,
  assetName,
  overdueDayCount,
}: OverdueSubject): NotificationText {
  const duration = overdueDayCount === 1 ? '1 day' : `${overdueDayCount} days`;
  return taskCount === 1
    ? {
        title: `Task overdue at ${assetName}`,
        body: `${task.code} “${task.title}” is ${duration} overdue.`,
      }
    : {
        title: `${taskCount} tasks overdue`,
        body: `The oldest is ${task.code} at ${assetName}, ${duration} overdue.`,
      };
}
