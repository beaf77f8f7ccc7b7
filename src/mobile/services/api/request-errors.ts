import type { ErrorResponse, FieldErrors } from '@standfast/domain';

/** The server answered with an error in the contract's format. */
export class ServerError extends Error {
  readonly code: string;
  readonly fields: FieldErrors;

  constructor(
    readonly status: number,
    { error }: ErrorResponse,
  ) {
    super(error.message);
    this.name = 'ServerError';
    this.code = error.code;
    this.fields = error.fields ?? {};
  }
}

/** No response arrived, or one that is not the contract, such as a captive portal's. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export const NETWORK_ERROR_CODE = 'network_error';
export const DEVICE_ERROR_CODE = 'device_error';

/** Any error that does not come from a request is the device's, such as a full disk. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ServerError) {
    return error.code;
  }
  return error instanceof NetworkError ? NETWORK_ERROR_CODE : DEVICE_ERROR_CODE;
}

/** These statuses concern the sign-in, a timeout or throttling, not the request's content. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when sending the same request again would give the same error. */
export function isRejection(error: unknown): error is ServerError {
  return (
    error instanceof ServerError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    error.code !== 'account_disabled'
  );
}
