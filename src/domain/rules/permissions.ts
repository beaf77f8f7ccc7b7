import type { Role } from '../contracts/user';

const ROLES_BY_PERMISSION = {
  manageUsers: ['admin'],
  manageSchedules: ['admin'],
  manageContractors: ['admin', 'coordinator'],
  /** Create, edit, allocate, recall, verify, reopen and cancel. */
  manageTasks: ['admin', 'coordinator'],
  /** Accept, decline and assign to staff. */
  dispatchTasks: ['contractorLead'],
  /** Start, add progress and complete. */
  performTasks: ['contractorLead', 'tradeStaff'],
  manageEvents: ['admin', 'coordinator'],
  manageAssets: ['admin', 'coordinator'],
  manageAssignments: ['admin', 'coordinator'],
  createAssessments: ['coordinator', 'assessor'],
  voidAssessments: ['coordinator'],
  /** Analysis, lessons and exports. */
  analyseEvents: ['coordinator'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

export function isContractorRole(role: Role): boolean {
  return role === 'contractorLead' || role === 'tradeStaff';
}
