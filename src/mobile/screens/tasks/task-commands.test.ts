import { getCommandLayout } from './task-commands';

function getLayout(role, status) {
  const isContractor = role === 'contractorLead' || role === 'tradeStaff';
  return getCommandLayout(
    { id: 'user', role, contractorId: isContractor ? 'firm' : null },
    { status, contractorId: 'firm', assigneeId: 'user' },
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
  ])(
    'arranges the commands of a %s for a task that is %s',
    (role, status, primary, secondary, menu) => {
      expect(getLayout(role, status)).toEqual({ primary, secondary, menu });
    },
  );
});
