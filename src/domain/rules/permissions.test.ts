import { describe, expect, it } from 'vitest';
import { ROLES } from '../contracts/user';
import { hasPermission, isContractorRole } from './permissions';

describe('hasPermission', () => {
  it.for([
    ['manageUsers', ['admin']],
    ['manageSchedules', ['admin']],
    ['manageContractors', ['admin', 'coordinator']],
    ['manageTasks', ['admin', 'coordinator']],
    ['dispatchTasks', ['contractorLead']],
    ['performTasks', ['contractorLead', 'tradeStaff']],
    ['manageEvents', ['admin', 'coordinator']],
    ['manageAssets', ['admin', 'coordinator']],
    ['manageAssignments', ['admin', 'coordinator']],
    ['createAssessments', ['coordinator', 'assessor']],
    ['voidAssessments', ['coordinator']],
    ['analyseEvents', ['coordinator']],
  ] as const)('grants %s to %j', ([permission, expectedRoles]) => {
    expect(ROLES.filter(role => hasPermission(role, permission))).toEqual(
      expectedRoles,
    );
  });
});

describe('isContractorRole', () => {
  it('is true for leads and trade staff', () => {
    expect(ROLES.filter(isContractorRole)).toEqual([
      'contractorLead',
      'tradeStaff',
    ]);
  });
});
