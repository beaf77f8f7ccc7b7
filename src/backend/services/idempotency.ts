import { ApiError } from '../api-error';

export interface CreateResult<Row> {
  record: Row;
  /** False when the request repeated an earlier one. */
  isCreated: boolean;
}

/**
 * Answers a create whose id exists. `ownRecord` is the stored record when the
 * actor is its author, and undefined when it belongs to another user.
 */
export function resolveRepeat<Row>(
  ownRecord: Row | undefined,
): CreateResult<Row> {
  if (ownRecord === undefined) {
    throw ApiError.fromFields('id_in_use', { id: 'is already in use' });
  }
  return { record: ownRecord, isCreated: false };
}
