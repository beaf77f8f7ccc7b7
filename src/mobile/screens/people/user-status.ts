import type { User } from '@standfast/domain';
import type { UserStatus } from '../../database/people';

export function getUserStatus({ active, hasJoined }: User): UserStatus {
  if (!active) {
    return 'disabled';
  }
  return hasJoined ? 'active' : 'invited';
}
