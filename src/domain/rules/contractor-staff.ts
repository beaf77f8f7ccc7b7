import type { User } from '../contracts/user';

/** Without one, nobody can accept the firm's tasks. */
export function hasActiveLead(contractorId: string, users: User[]): boolean {
  return users.some(
    user =>
      user.contractorId === contractorId &&
      user.role === 'contractorLead' &&
      user.active &&
      user.hasJoined,
  );
}
