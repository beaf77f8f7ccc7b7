import type {
  AssessmentType,
  AssetCategory,
  Criticality,
  DisasterEvent,
  Rating,
  Role,
  TaskPriority,
  TaskStatus,
} from '@standfast/domain';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { QueueItemKind, QueueItemStatus } from './queue-item';

/**
 * Stores each server record as JSON. `Columns` are for filtering and sorting: SQLite
 * generates them from that JSON, except the derived ones that `updateDerivedColumns` sets.
 */
type ReplicaTable<Columns = unknown> = {
  id: string;
  change_sequence: number;
  record: string;
} & { [Name in keyof Columns]: GeneratedAlways<Columns[Name]> };

/** A repair is a task that no maintenance schedule created. */
export interface DerivedAssetColumns {
  /** A JSON array of the events under which the asset was assigned, assessed or given a task. */
  work_event_ids: string;
  has_open_repair: number;
  has_open_event_task: number;
  /** The time at which the last repair was verified. */
  repair_verified_at: string | null;
}

export interface DerivedAssignmentColumns {
  /** 1 when the asset has an assessment in the event that was captured after `assigned_at`. */
  is_assessed: number;
}

export interface DerivedTaskColumns {
  /** Includes the `search_text` of the task's asset. */
  search_text: string;
  /** See `buildPhaseIndex`. */
  phase_index: number;
  /** Null while the task is open. */
  closed_at: string | null;
  /** The index of `priority` in `TASK_PRIORITIES`. */
  priority_index: number;
}

export interface Tables {
  users: ReplicaTable<{
    role: Role;
    active: number;
    contractor_id: string | null;
  }>;
  contractors: ReplicaTable;
  events: ReplicaTable<{ status: DisasterEvent['status']; start_date: string }>;
  assets: ReplicaTable<
    DerivedAssetColumns & {
      name: string;
      category: AssetCategory;
      criticality: Criticality;
      lat: number;
      lng: number;
      latest_rating: Rating | null;
      rated_at: string | null;
      archived: number;
      search_text: string;
    }
  >;
  assessment_assignments: ReplicaTable<
    DerivedAssignmentColumns & {
      event_id: string;
      asset_id: string;
      assessor_id: string | null;
      assigned_at: string;
    }
  >;
  assessments: ReplicaTable<{
    asset_id: string;
    event_id: string;
    type: AssessmentType;
    assessor_id: string;
    rating: Rating;
    captured_at: string;
    is_time_uncertain: number;
    est_cost: number | null;
    voided_at: string | null;
    reviewed_at: string | null;
    recommendation_count: number;
  }>;
  tasks: ReplicaTable<
    DerivedTaskColumns & {
      asset_id: string;
      event_id: string | null;
      schedule_id: string | null;
      source_assessment_id: string | null;
      source_action_index: number | null;
      code: string;
      priority: TaskPriority;
      due_date: string;
      status: TaskStatus;
      status_changed_at: string;
      contractor_id: string | null;
      assignee_id: string | null;
    }
  >;
  task_updates: ReplicaTable<{ task_id: string }>;
  notifications: ReplicaTable<{ created_at: string; read_at: string | null }>;
  photos: ReplicaTable<{ owner_id: string }>;
  maintenance_schedules: ReplicaTable<{
    asset_id: string;
    next_due: string;
    active: number;
    search_text: string;
  }>;
  lessons: ReplicaTable<{ event_id: string; created_at: string }>;
  /** The server's last analysis of each event, as JSON. */
  analyses: { event_id: string; content: string };
  /** Has exactly one row. */
  feed_state: {
    cursor: string | null;
    territory: string | null;
    last_synced_at: string | null;
    is_replica_stale: number;
  };
  queue_items: {
    sequence: Generated<number>;
    id: string;
    kind: QueueItemKind;
    payload: string;
    asset_id: string;
    task: string | null;
    dependency_ids: string;
    status: Generated<QueueItemStatus>;
    attempt_count: Generated<number>;
    last_attempt_at: string | null;
    error_code: string | null;
    /** 1 from the detection of a restore until a complete pull shows whether the server has the item. */
    is_unverified: Generated<number>;
  };
  assessment_drafts: {
    id: string;
    asset_id: string;
    type: string;
    content: string;
    updated_at: string;
  };
  task_drafts: {
    id: string;
    task_id: string;
    purpose: string;
    content: string;
    updated_at: string;
  };
  /** The tasks on which a queued change lost a conflict that the user has not yet acknowledged. */
  task_conflicts: { task_id: string; task: string };
  overdue_reminders: {
    id: string;
    created_at: GeneratedAlways<string>;
    record: string;
  };
  /** What this phone has done with each notification. */
  notification_states: {
    id: string;
    is_displayed: Generated<number>;
    is_read: Generated<number>;
  };
}

/** A user's SQLite database, or a transaction on it. */
export type LocalDatabase = Kysely<Tables>;

export interface PageRange {
  offset: number;
  limit: number;
}
