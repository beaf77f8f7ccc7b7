import type {
  AssessmentInput,
  AssigneeInput,
  Photo,
  PhotoInput,
  Task,
  TaskUpdateInput,
  Timestamp,
  TransitionInput,
} from '@standfast/domain';

export interface AssessmentPayload extends AssessmentInput {
  /** The `changeSequence` of the asset in the replica at the time of capture. */
  assetSequence: number | null;
  /** Set on confirmation: the `capturedAt`, on the server's clock, to send after a restore. */
  confirmedCapturedAt?: Timestamp;
}

export interface PhotoPayload
  extends PhotoInput, Pick<Photo, 'authorContractorId'> {
  byteCount: number;
}

/** `payload.id` is the device-made UUID of the record, and also identifies the queue item. */
export type QueuedWrite =
  | { kind: 'assessment'; payload: AssessmentPayload }
  | { kind: 'transition'; payload: TransitionInput & { taskId: string } }
  | { kind: 'assignment'; payload: AssigneeInput & { taskId: string } }
  | { kind: 'taskUpdate'; payload: TaskUpdateInput }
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

/** Stored with work on a task, because the task can leave the replica before that work is sent. */
export type TaskReference = Pick<
  Task,
  'id' | 'assetId' | 'code' | 'title' | 'revision'
>;

export type NewQueueItem = QueuedWrite & {
  assetId: string;
  task?: TaskReference;
  /** The items that the server must confirm before this one is sent. */
  dependencyIds: string[];
};

export type QueueItem = NewQueueItem & {
  id: string;
  sequence: number;
  status: QueueItemStatus;
  attemptCount: number;
  /** On the phone's clock while the item is unsent, and on the server's once it is confirmed. */
  lastAttemptAt: Timestamp | null;
  errorCode: string | null;
};

/** An item that changes a task's status or assignee, and so can lose a conflict. */
export type TaskChangeItem = Extract<
  QueueItem,
  { kind: 'transition' | 'assignment' }
>;
