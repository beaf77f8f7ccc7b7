import {
  pino,
  stdSerializers,
  type DestinationStream,
  type Logger,
} from 'pino';

/**
 * Keeps only the properties that identify the fault. Others can hold credentials:
 * pg's `detail` and `where` quote rows and parameters, and a parser's `body` is the request's.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { type, message, stack } = stdSerializers.err(error);
  return {
    type,
    message,
    stack,
    code: 'code' in error ? error.code : undefined,
  };
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
