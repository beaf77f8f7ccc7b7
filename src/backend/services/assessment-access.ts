import { hasPermission, type User } from '@standfast/domain';
import { requireRecord } from '../api-error';

/** An assessment that `actor` may not read gets the 404 of a missing one. */
export function requireVisibleAssessment<Row>(
  actor: User,
  record: Row | undefined,
  fieldName?: string,
): Row {
  const isVisible = hasPermission(actor.role, 'readRegister');
  return requireRecord(isVisible ? record : undefined, fieldName);
}
