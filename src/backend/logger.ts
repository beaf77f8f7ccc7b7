import { pino, type DestinationStream, type Logger } from 'pino';

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  // The `detail` of a constraint violation quotes the row, which can hold a password hash.
  return pino({ redact: ['err.detail'] }, destination);
}
