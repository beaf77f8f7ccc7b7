import {
  hasPermission,
  isContractorRole,
  type Permission,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';

export function assertPermission({ role }: User, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new ApiError(
      'forbidden',
      `role ${role} lacks the ${permission} permission`,
    );
  }
}

/** `requireRecord` for a record that no firm may read. A contractor user gets the 404 of a missing one. */
export function requireGovernmentRecord<Row>(
  { role }: User,
  record: Row | undefined,
  fieldName?: string,
): Row {
  return requireRecord(isContractorRole(role) ? undefined : record, fieldName);
}
