import {
  ERROR_STATUSES,
  type ErrorCode,
  type FieldErrors,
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
}
