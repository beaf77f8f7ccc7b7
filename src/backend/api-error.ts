import {
  ERROR_STATUSES,
  type ErrorCode,
  type FieldErrors,
  type Task,
} from '@standfast/domain';

/** An error that the error middleware sends to the client as it is. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = ERROR_STATUSES[code];
  }

  /** Builds the message from `fields`, so that it names each of them. */
  static fromFields(code: ErrorCode, fields: FieldErrors): ApiError {
    const message = Object.entries(fields)
      .map(([fieldName, reason]) => `${fieldName}: ${reason}`)
      .join('; ');
    return new ApiError(code, message, fields);
  }
}

export class TaskConflictError extends ApiError {
  /** `task` is the server's version. Omit it when the caller can no longer read it. */
  constructor(readonly task?: Task) {
    super(
      'task_conflict',
      task
        ? `the task has status ${task.status} at revision ${task.revision}`
        : 'the caller no longer holds the task',
    );
  }
}

/** Throws 404 unless `record` exists. `fieldName` is the request field that refers to it. */
export function requireRecord<Row>(
  record: Row | undefined,
  fieldName = 'id',
): Row {
  if (record === undefined) {
    throw ApiError.fromFields('not_found', { [fieldName]: 'record not found' });
  }
  return record;
}
