import type {
  Assessment,
  Asset,
  Contractor,
  DisasterEvent,
  Photo,
  SafetyStatus,
  SyncedRecord,
  Timestamp,
  User,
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

interface UserRow extends User {
  email: string;
  /** Null until the user accepts an invite. */
  passwordHash: string | null;
}

interface AssetRow extends Asset {
  createdBy: string;
}

interface PhotoRow extends Photo {
  storageKey: string;
  contentType: string;
  /** `takenAt` as the phone sent it, before clock correction. */
  deviceTakenAt: Timestamp;
}

export interface Tables {
  contractors: SyncedTable<Contractor, 'active'>;
  users: SyncedTable<UserRow, 'active' | 'phone'>;
  events: SyncedTable<DisasterEvent, 'status'>;
  assets: SyncedTable<AssetRow, 'code' | 'archived' | keyof SafetyStatus>;
  assessments: SyncedTable<Assessment>;
  photos: SyncedTable<PhotoRow>;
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
