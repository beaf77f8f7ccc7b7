import type { User } from '../contracts/user';

/** Includes the leads who have not yet accepted their invite. */
export function listEnabledLeads(contractorId: string, users: User[]): User[] {
  return users.filter(
    user =>
      user.contractorId === contractorId &&
      user.role === 'contractorLead' &&
      user.active,
  );
}

/** Without one, nobody can accept the firm's tasks. */
export function hasActiveLead(contractorId: string, users: User[]): boolean {
  return listEnabledLeads(contractorId, users).some(lead => lead.hasJoined);
}
