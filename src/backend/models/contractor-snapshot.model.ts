import {
  OPEN_TASK_STATUSES,
  type Changes,
  type Timestamp,
} from '@standfast/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/database';
import type { Transaction } from '../database/transaction';
import { selectVisibleAssets } from './asset.model';
import { selectVisibleContractors } from './contractor.model';
import { selectEvents } from './event.model';
import { selectVisibleNotifications } from './notification.model';
import {
  selectVisibleTaskPhotos,
  selectVisibleTaskUpdates,
} from './task-history.model';
import { selectVisibleTasks } from './task.model';
import { selectVisibleUsers } from './user.model';
import type { Condition, Reader } from './visibility';

export interface SnapshotScope {
  reader: Reader;
  /** The updates and photos of tasks that closed before this time are omitted. */
  historyStart: Timestamp;
}

type ContractorChanges = Omit<
  Changes,
  'assessmentAssignments' | 'assessments' | 'maintenanceSchedules' | 'lessons'
>;

type SnapshotQueries = {
  [Name in keyof ContractorChanges]: Expression<unknown> & {
    execute: () => Promise<Changes[Name]>;
  };
};

function createSnapshotQueries(
  database: Database,
  { reader, historyStart }: SnapshotScope,
): SnapshotQueries {
  const hasRecentHistory: Condition = sql`
    tasks.status in (${sql.join(OPEN_TASK_STATUSES)}) or tasks.status_changed_at >= ${historyStart}
  `;
  return {
    users: selectVisibleUsers(database, reader),
    contractors: selectVisibleContractors(database, reader),
    events: selectEvents(database),
    assets: selectVisibleAssets(database, reader),
    tasks: selectVisibleTasks(database, reader),
    taskUpdates: selectVisibleTaskUpdates(database, reader, hasRecentHistory),
    photos: selectVisibleTaskPhotos(database, reader, hasRecentHistory),
    notifications: selectVisibleNotifications(database, reader),
  };
}

/**
 * Identifies the snapshot's content in one statement that transfers no record:
 * each `changeSequence` belongs to one version of one row.
 */
export async function getSnapshotFingerprint(
  database: Database,
  scope: SnapshotScope,
): Promise<string> {
  const selects = Object.values(createSnapshotQueries(database, scope)).map(
    query => sql`select change_sequence from ${query} as records`,
  );
  const { fingerprint } = await database
    .selectNoFrom(
      sql<string>`(
        select md5(string_agg(change_sequence::text, ',' order by change_sequence))
        from (${sql.join(selects, sql` union all `)}) as sequences
      )`.as('fingerprint'),
    )
    .executeTakeFirstOrThrow();
  return fingerprint;
}

export async function listSnapshotRecords(
  snapshot: Transaction,
  scope: SnapshotScope,
): Promise<ContractorChanges> {
  const queries = createSnapshotQueries(snapshot, scope);
  return {
    users: await queries.users.execute(),
    contractors: await queries.contractors.execute(),
    events: await queries.events.execute(),
    assets: await queries.assets.execute(),
    tasks: await queries.tasks.execute(),
    taskUpdates: await queries.taskUpdates.execute(),
    photos: await queries.photos.execute(),
    notifications: await queries.notifications.execute(),
  };
}
