import { describe, expect, it } from 'vitest';
import type { Task } from '../contracts/task';
import type { TaskActor } from './task-status';
import {
  findTaskAction,
  findUnmetRequirement,
  getTransitionChanges,
  isCompletionPhoto,
  isTransitionStale,
  listAvailableActions,
  TASK_ACTIONS,
} from './task-transitions';

const TASK = {
  status: 'inProgress',
  revision: 2,
  contractorId: 'firm-a',
  assigneeId: 'sam',
} as Task;
const ACTORS = {
  coordinator: { id: 'dana', role: 'coordinator', contractorId: null },
  assessor: { id: 'priya', role: 'assessor', contractorId: null },
  lead: { id: 'lee', role: 'contractorLead', contractorId: 'firm-a' },
  assignee: { id: 'sam', role: 'tradeStaff', contractorId: 'firm-a' },
  colleague: { id: 'jess', role: 'tradeStaff', contractorId: 'firm-a' },
} satisfies Record<string, TaskActor>;

describe('findTaskAction', () => {
  it.for([
    ['accepted', 'start'],
    ['completed', 'reopen'],
    ['verified', undefined],
  ] as const)('maps %s → inProgress to %s', ([fromStatus, expectedAction]) => {
    expect(findTaskAction(fromStatus, 'inProgress')).toBe(expectedAction);
  });
});

describe('listAvailableActions', () => {
  it.for([
    ['coordinator', 'declined', ['allocate', 'cancel']],
    ['coordinator', 'inProgress', ['recall', 'cancel']],
    ['coordinator', 'completed', ['verify', 'reopen', 'cancel']],
    ['coordinator', 'verified', []],
    ['assessor', 'completed', []],
    ['lead', 'allocated', ['accept', 'decline']],
    ['lead', 'accepted', ['start']],
    ['assignee', 'allocated', []],
    ['assignee', 'inProgress', ['complete']],
    ['colleague', 'inProgress', []],
  ] as const)(
    'for the %s at status %s is %j',
    ([actorName, status, expectedActions]) => {
      expect(
        listAvailableActions(ACTORS[actorName], { ...TASK, status }),
      ).toEqual(expectedActions);
    },
  );
});

describe('isTransitionStale', () => {
  it.for([
    ['inProgress', 2, false],
    ['inProgress', null, false],
    ['inProgress', 1, true],
    ['accepted', 2, true],
  ] as const)(
    'from %s at revision %s is %s',
    ([fromStatus, revision, expected]) => {
      expect(isTransitionStale(TASK, { fromStatus, revision })).toBe(expected);
    },
  );
});

describe('isCompletionPhoto', () => {
  it.for([
    ['firm-a', 2, true],
    ['firm-a', 1, false],
    ['firm-b', 2, false],
    [null, 2, false],
  ] as const)(
    'by %s at revision %i is %s',
    ([authorContractorId, revision, expected]) => {
      expect(isCompletionPhoto({ authorContractorId, revision }, TASK)).toBe(
        expected,
      );
    },
  );
});

describe('findUnmetRequirement', () => {
  it.for([
    ['allocate', {}, 'contractor_required'],
    ['decline', { text: ' 123456789 ' }, 'decline_reason_too_short'],
    ['decline', { text: '1234567890' }, null],
    ['complete', {}, 'photo_required'],
    ['complete', { hasCompletionPhoto: true }, null],
    ['reopen', { text: ' ' }, 'comment_required'],
    ['recall', {}, 'comment_required'],
    ['cancel', {}, null],
  ] as const)('for %s with %j is %s', ([action, overrides, expectedCode]) => {
    const evidence = {
      contractorId: null,
      text: '',
      hasCompletionPhoto: false,
      ...overrides,
    };

    expect(findUnmetRequirement(action, evidence)).toBe(expectedCode);
  });
});

describe('getTransitionChanges', () => {
  const input = {
    contractorId: 'firm-b',
    text: 'No crew available',
    createdAt: '2025-03-10T00:00:00.000Z',
  };

  it.for([
    ['revision', 3, ['allocate', 'reopen', 'recall']],
    ['contractorId', 'firm-b', ['allocate']],
    ['contractorId', null, ['decline', 'recall']],
    ['assigneeId', null, ['decline', 'recall']],
    ['declineReason', input.text, ['decline']],
  ] as const)(
    'sets %s to %s only for %j',
    ([fieldName, value, expectedActions]) => {
      const actions = TASK_ACTIONS.filter(
        action =>
          getTransitionChanges(TASK, action, input)[fieldName] === value,
      );

      expect(actions).toEqual(expectedActions);
    },
  );
});
