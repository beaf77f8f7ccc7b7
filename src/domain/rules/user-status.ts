import type { User } from '../contracts/user';

export type UserStatus = 'active' | 'invited' | 'disabled';

export function getUserStatus({ active, hasJoined }: User): UserStatus {
  if (!active) {
    return 'disabled';
  }
  return hasJoined ? 'active' : 'invited';
}
