import type {
  AssessmentType,
  AssetCategory,
  Criticality,
  Rating,
} from '@standfast/domain';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { QueueItemKind, QueueItemStatus } from './queue-item';

/**
 * A replica table stores each server record as JSON. Its other columns are for filtering
 * and sorting: SQLite generates them from that JSON, or `updateDerivedColumns` sets them.
 */
interface ReplicaTable {
  id: string;
  change_sequence: number;
  record: string;
}

type WithGeneratedColumns<Columns> = ReplicaTable & {
  [Name in keyof Columns]: GeneratedAlways<Columns[Name]>;
};

export interface Tables {
  users: ReplicaTable;
  contractors: ReplicaTable;
  events: WithGeneratedColumns<{ status: string; start_date: string }>;
  assets: WithGeneratedColumns<{
    name: string;
    category: AssetCategory;
    criticality: Criticality;
    lat: number;
    lng: number;
    latest_rating: Rating | null;
    rated_at: string | null;
    archived: number;
    search_text: string;
    work_event_ids: string;
  }>;
  assessment_assignments: WithGeneratedColumns<{
    event_id: string;
    asset_id: string;
    assessor_id: string | null;
    assigned_at: string;
  }>;
  assessments: WithGeneratedColumns<{
    asset_id: string;
    event_id: string;
    type: AssessmentType;
    assessor_id: string;
    rating: Rating;
    captured_at: string;
    is_time_uncertain: number;
    est_cost: number | null;
    voided_at: string | null;
  }>;
  tasks: WithGeneratedColumns<{
    asset_id: string;
    source_assessment_id: string | null;
    source_action_index: number | null;
  }>;
  task_updates: WithGeneratedColumns<{ task_id: string }>;
  notifications: WithGeneratedColumns<{
    created_at: string;
    read_at: string | null;
  }>;
  photos: WithGeneratedColumns<{ owner_id: string }>;
  maintenance_schedules: WithGeneratedColumns<{
    asset_id: string;
    next_due: string;
  }>;
  lessons: WithGeneratedColumns<{ event_id: string; created_at: string }>;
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
