import type { AssessmentInput, PhotoInput, Timestamp } from '@standfast/domain';

export interface PhotoPayload extends PhotoInput {
  byteCount: number;
}

/** `payload.id` is the device-made UUID of the record, and also identifies the queue item. */
export type QueuedWrite =
  | { kind: 'assessment'; payload: AssessmentInput }
  | { kind: 'photo'; payload: PhotoPayload };

export type QueueItemKind = QueuedWrite['kind'];

/**
 * - `pending`: to be sent, or to be retried.
 * - `failed`: rejected; waits for the user to retry or discard it.
 * - `confirmed`: stored by the server; overlaid on the replica until the next complete pull.
 * - `replicated`: in the replica; retained in case the server is restored from a backup.
 */
export type QueueItemStatus = 'pending' | 'failed' | 'confirmed' | 'replicated';

export const UNSENT_STATUSES: QueueItemStatus[] = ['pending', 'failed'];
export const OVERLAID_STATUSES: QueueItemStatus[] = [
  ...UNSENT_STATUSES,
  'confirmed',
];

export type NewQueueItem = QueuedWrite & {
  assetId: string;
  /** The items that the server must confirm before this one is sent. */
  dependencyIds: string[];
};

export type QueueItem = NewQueueItem & {
  id: string;
  sequence: number;
  status: QueueItemStatus;
  attemptCount: number;
  lastAttemptAt: Timestamp | null;
  errorCode: string | null;
};
