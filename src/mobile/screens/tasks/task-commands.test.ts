import {
  isContractorRole,
  type Role,
  type TaskStatus,
} from '@standfast/domain';
import { getCommandLayout } from './task-commands';

function getLayout(role: Role, status: TaskStatus) {
  return getCommandLayout(
    {
      id: 'user',
      role,
      contractorId: isContractorRole(role) ? 'contractor' : null,
    },
    { status, contractorId: 'contractor', assigneeId: 'user' },
  );
}

describe('getCommandLayout', () => {
  it.each([
    ['coordinator', 'draft', 'allocate', undefined, ['edit', 'cancel']],
    [
      'coordinator',
      'inProgress',
      undefined,
      undefined,
      ['edit', 'recall', 'cancel'],
    ],
    ['coordinator', 'completed', 'verify', 'reopen', ['edit', 'cancel']],
    ['coordinator', 'verified', undefined, undefined, []],
    ['contractorLead', 'allocated', 'accept', 'decline', ['assign']],
    ['contractorLead', 'accepted', 'start', 'assign', []],
    ['contractorLead', 'inProgress', 'complete', 'progress', ['assign']],
    ['tradeStaff', 'allocated', undefined, undefined, []],
    ['tradeStaff', 'inProgress', 'complete', 'progress', []],
    ['assessor', 'completed', undefined, undefined, []],
  ] as const)(
    'arranges the commands of a %s for a task that is %s',
    (role, status, primary, secondary, menu) => {
      expect(getLayout(role, status)).toEqual({ primary, secondary, menu });
    },
  );
});
