import type {
  Assessment,
  Asset,
  Contractor,
  DeviceToken,
  DisasterEvent,
  Photo,
  SafetyStatus,
  SyncedRecord,
  Task,
  TaskUpdate,
  Timestamp,
  User,
  UserNotification,
} from '@standfast/domain';
import type { Generated, GeneratedAlways } from 'kysely';

// CamelCasePlugin maps these names to the snake_case names of the migrations.

/** The columns of `Row`, of which those in `DefaultedColumn` are optional in an insert. */
type SyncedTable<
  Row extends SyncedRecord,
  DefaultedColumn extends keyof Row = never,
> = Omit<Row, DefaultedColumn | 'changeSequence'> & {
  [Column in DefaultedColumn]: Generated<Row[Column]>;
} & { changeSequence: GeneratedAlways<number> };

interface ContractorRow extends Contractor {
  createdBy: string | null;
}

interface UserRow extends Omit<User, 'hasJoined'> {
  email: string;
  /** Null until the user accepts an invite. */
  passwordHash: string | null;
  hasJoined: GeneratedAlways<boolean>;
  /** Null for an admin created from the command line. */
  createdBy: string | null;
}

interface AssetRow extends Asset {
  createdBy: string;
}

/** Determines which firms can read an update or photo of a task that they hold. */
export interface HistoryScope {
  /** The firm that the record concerns. Null means that any firm can read it. */
  contractorId: string | null;
  /** True when the author no longer held the task on arrival. No firm can read it. */
  isGovernmentOnly: boolean;
}

interface TaskUpdateRow extends TaskUpdate, HistoryScope {
  /** `createdAt` as the phone sent it. Null when the server set the time. */
  deviceCreatedAt: Timestamp | null;
}

interface NotificationRow extends UserNotification {
  /** The firm that the notification concerns. */
  contractorId: string | null;
}

interface PhotoRow extends Photo, HistoryScope {
  storageKey: string;
  contentType: string;
  /** `takenAt` as the phone sent it, before clock correction. */
  deviceTakenAt: Timestamp;
}

export interface Tables {
  contractors: SyncedTable<ContractorRow, 'active'>;
  users: SyncedTable<UserRow, 'active' | 'phone'>;
  events: SyncedTable<DisasterEvent, 'status'>;
  assets: SyncedTable<AssetRow, 'code' | 'archived' | keyof SafetyStatus>;
  assessments: SyncedTable<Assessment>;
  tasks: SyncedTable<Task, 'code' | 'attachedPhotoIds' | 'status' | 'revision'>;
  taskUpdates: SyncedTable<
    TaskUpdateRow,
    'text' | 'isTimeUncertain' | 'isGovernmentOnly'
  >;
  photos: SyncedTable<PhotoRow, 'isGovernmentOnly'>;
  notifications: SyncedTable<NotificationRow, 'id'>;
  /** One row for each revision in which a firm held the task. */
  taskAllocations: {
    taskId: string;
    revision: number;
    contractorId: string;
    /** Everyone who was the assignee during the revision. */
    assigneeIds: string[];
  };
  deviceTokens: DeviceToken & { userId: string };
  invites: { userId: string; codeHash: string; expiresAt: Timestamp };
  signIns: { id: string; userId: string; expiresAt: Timestamp };
  refreshTokens: {
    tokenHash: string;
    signInId: string;
    /** The hash of the token that was exchanged for this one. */
    predecessorHash: string | null;
  };
  databaseGeneration: { generation: string };
}
