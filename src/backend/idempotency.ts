import { ApiError } from './api-error';

export interface CreateResult<Row> {
  record: Row;
  /** False when the request repeated an earlier one. */
  isCreated: boolean;
}

/** Throws 422 when `record` is undefined because its id belongs to another author or write. */
export function requireOwnRecord<Row>(record: Row | undefined): Row {
  if (record === undefined) {
    throw ApiError.fromFields('id_in_use', { id: 'is already in use' });
  }
  return record;
}

/**
 * Answers a create whose id exists. `ownRecord` is the stored record when the
 * actor is its author, and undefined when it belongs to another user.
 */
export function resolveRepeat<Row>(
  ownRecord: Row | undefined,
): CreateResult<Row> {
  return { record: requireOwnRecord(ownRecord), isCreated: false };
}
