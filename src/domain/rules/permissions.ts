import type { Role } from '../contracts/user';

const ROLES_BY_PERMISSION = {
  manageEvents: ['admin', 'coordinator'],
  manageAssets: ['admin', 'coordinator'],
  createAssessments: ['coordinator', 'assessor'],
  /** Every asset, with its assessments and their photos. */
  readRegister: ['admin', 'coordinator', 'assessor'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

export function isContractorRole(role: Role): boolean {
  return role === 'contractorLead' || role === 'tradeStaff';
}
