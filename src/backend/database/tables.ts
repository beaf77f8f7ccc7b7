import type {
  Assessment,
  AssessmentAssignment,
  Asset,
  CalendarDate,
  Contractor,
  DeviceToken,
  DisasterEvent,
  ElementFinding,
  Lesson,
  MaintenanceSchedule,
  Photo,
  SafetyStatus,
  SyncedRecord,
  Task,
  TaskUpdate,
  Timestamp,
  User,
  UserNotification,
} from '@standfast/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

// ColumnNamePlugin maps these names to the snake_case names of the migrations.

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
  /** The imported register within which `externalId` is unique. */
  registerName: string | null;
  /** Null for an import from the command line. */
  createdBy: string | null;
}

interface AssessmentRow extends Omit<Assessment, 'elements'> {
  /** Written as JSON text, because pg sends an array in PostgreSQL's array syntax. */
  elements: JSONColumnType<ElementFinding[], string | undefined>;
}

interface ScheduleRow extends MaintenanceSchedule {
  createdBy: string;
}

/** Determines which firms can read an update or photo of a task that they hold. */
export interface HistoryScope {
  /** The firm that the record concerns. Null means that any firm can read it. */
  contractorId: string | null;
  /** True when the author's firm no longer held the task on arrival. No firm can read it. */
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
  assessmentAssignments: SyncedTable<AssessmentAssignment, 'id'>;
  assessments: SyncedTable<AssessmentRow, 'recommendedActions'>;
  tasks: SyncedTable<Task, 'code' | 'attachedPhotoIds' | 'status' | 'revision'>;
  taskUpdates: SyncedTable<
    TaskUpdateRow,
    'text' | 'isTimeUncertain' | 'isGovernmentOnly'
  >;
  photos: SyncedTable<PhotoRow>;
  maintenanceSchedules: SyncedTable<ScheduleRow>;
  lessons: SyncedTable<Lesson>;
  notifications: SyncedTable<NotificationRow, 'id'>;
  /** One row for each revision in which a firm held the task. */
  taskAllocations: {
    taskId: string;
    revision: number;
    contractorId: string;
    /** Everyone who was the assignee during the revision, and the firm's former leads. */
    holderIds: string[];
  };
  /** The assignment requests that have been applied. */
  assignmentRequests: { id: string; createdBy: string };
  /** The days on which each user has been sent the overdue digest. */
  overdueDigests: { userId: string; digestDate: CalendarDate };
  /** The daily job's allocations that the firm's leads have not yet been notified of. */
  pendingAllocationNotifications: { taskId: string; contractorId: string };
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
