import { hasPermission, type Permission, type User } from '@standfast/domain';
import { ApiError } from '../api-error';

export function assertPermission({ role }: User, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new ApiError(
      'forbidden',
      `role ${role} lacks the ${permission} permission`,
    );
  }
}
