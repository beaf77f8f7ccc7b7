import { describe, expect, it } from 'vitest';
import { TASK_STATUSES, type Task } from '../contracts/task';
import {
  canAssignTask,
  canReadTask,
  isTaskOpen,
  isTaskOverdue,
  type TaskActor,
} from './task-status';

const TASK = {
  status: 'accepted',
  dueDate: '2025-03-10',
  contractorId: 'firm-a',
  assigneeId: 'sam',
} as Task;
const LEAD: TaskActor = {
  id: 'lee',
  role: 'contractorLead',
  contractorId: 'firm-a',
};

describe('isTaskOpen', () => {
  it('is false only when verified or cancelled', () => {
    expect(TASK_STATUSES.filter(status => !isTaskOpen({ status }))).toEqual([
      'verified',
      'cancelled',
    ]);
  });
});

describe('isTaskOverdue', () => {
  it('is false on the due date', () => {
    expect(isTaskOverdue(TASK, '2025-03-10')).toBe(false);
  });

  it('is true the next day unless completed, verified or cancelled', () => {
    const exemptStatuses = TASK_STATUSES.filter(
      status => !isTaskOverdue({ ...TASK, status }, '2025-03-11'),
    );

    expect(exemptStatuses).toEqual(['completed', 'verified', 'cancelled']);
  });
});

describe('canReadTask', () => {
  it.for([
    ['assessor', 'priya', null, true],
    ['contractorLead', 'lee', 'firm-a', true],
    ['contractorLead', 'maria', 'firm-b', false],
    ['tradeStaff', 'sam', 'firm-a', true],
    ['tradeStaff', 'jess', 'firm-a', false],
    ['tradeStaff', 'sam', 'firm-b', false],
  ] as const)('for %s %s of %s is %s', ([role, id, contractorId, expected]) => {
    expect(canReadTask({ id, role, contractorId }, TASK)).toBe(expected);
  });
});

describe('canAssignTask', () => {
  it("is true for the lead while the next step is the firm's", () => {
    expect(
      TASK_STATUSES.filter(status => canAssignTask(LEAD, { ...TASK, status })),
    ).toEqual(['allocated', 'accepted', 'inProgress']);
  });

  it.for<TaskActor>([
    { id: 'maria', role: 'contractorLead', contractorId: 'firm-b' },
    { id: 'sam', role: 'tradeStaff', contractorId: 'firm-a' },
    { id: 'dana', role: 'coordinator', contractorId: null },
  ])('is false for $role of $contractorId', user => {
    expect(canAssignTask(user, TASK)).toBe(false);
  });
});
