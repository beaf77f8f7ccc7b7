import type { CalendarDate } from '../contracts/fields';
import { TASK_STATUSES, type Task, type TaskStatus } from '../contracts/task';
import type { Role, User } from '../contracts/user';
import { hasPermission, isContractorRole } from './permissions';

export const OPEN_TASK_STATUSES: TaskStatus[] = TASK_STATUSES.filter(
  status => status !== 'verified' && status !== 'cancelled',
);

/** The statuses in which work remains to be done, and so a task can be overdue. */
export const UNFINISHED_TASK_STATUSES: TaskStatus[] = OPEN_TASK_STATUSES.filter(
  status => status !== 'completed',
);

/** The statuses in which the next step is the firm's. */
export const CONTRACTOR_HELD_STATUSES: TaskStatus[] = [
  'allocated',
  'accepted',
  'inProgress',
];

/** The statuses of the tasks that the analysis counts as completed. */
export const COMPLETED_TASK_STATUSES: TaskStatus[] = ['completed', 'verified'];

/** The statuses of the tasks that the analysis attributes to their firm. */
export const CONTRACTED_TASK_STATUSES: TaskStatus[] = [
  ...CONTRACTOR_HELD_STATUSES,
  ...COMPLETED_TASK_STATUSES,
];

/** A user in one of these roles is told once a day about the overdue tasks that they can read. */
export const OVERDUE_RECIPIENT_ROLES: Role[] = [
  'coordinator',
  'contractorLead',
  'tradeStaff',
];

/** A contractor's feed omits the updates and photos of tasks that closed longer ago than this. */
export const TASK_HISTORY_RETENTION_DAYS = 30;

export function isTaskOpen({ status }: Pick<Task, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(status);
}

/** `today` is the territory's date. */
export function isTaskOverdue(
  { status, dueDate }: Pick<Task, 'status' | 'dueDate'>,
  today: CalendarDate,
): boolean {
  return dueDate < today && UNFINISHED_TASK_STATUSES.includes(status);
}

export type TaskActor = Pick<User, 'id' | 'role' | 'contractorId'>;

export function canReadTask(
  user: TaskActor,
  task: Pick<Task, 'contractorId' | 'assigneeId'>,
): boolean {
  if (!isContractorRole(user.role)) {
    return true;
  }
  return (
    task.contractorId === user.contractorId &&
    (user.role === 'contractorLead' || task.assigneeId === user.id)
  );
}

export function canAssignTask(user: TaskActor, task: Task): boolean {
  return (
    hasPermission(user.role, 'dispatchTasks') &&
    canReadTask(user, task) &&
    CONTRACTOR_HELD_STATUSES.includes(task.status)
  );
}
