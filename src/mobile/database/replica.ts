import { type Changes, type CollectionName } from '@standfast/domain';
import { sql } from 'kysely';
import type { LocalDatabase, Tables } from './tables';

export type ReplicaRecord<Name extends CollectionName> = Changes[Name][number];

const TABLE_NAMES = {
  users: 'users',
  contractors: 'contractors',
  events: 'events',
  assets: 'assets',
  assessmentAssignments: 'assessment_assignments',
  assessments: 'assessments',
  tasks: 'tasks',
  taskUpdates: 'task_updates',
  photos: 'photos',
  maintenanceSchedules: 'maintenance_schedules',
  lessons: 'lessons',
  notifications: 'notifications',
} as const satisfies Record<CollectionName, keyof Tables>;

/** Lower than every `changeSequence` that a server assigns. */
const STALE_SEQUENCE = -1;

/**
 * Keeps the newer of the stored and the given copy. A delayed response to an edit
 * must not overwrite a rating that a pull has stored since.
 */
export async function upsertRecords<Name extends CollectionName>(
  database: LocalDatabase,
  collectionName: Name,
  records: ReplicaRecord<Name>[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await sql`
    insert into ${sql.table(TABLE_NAMES[collectionName])} (id, change_sequence, record)
    select value ->> '$.id', value ->> '$.changeSequence', value
    from json_each(${JSON.stringify(records)})
    where true
    on conflict (id) do update
    set change_sequence = excluded.change_sequence, record = excluded.record
    where excluded.change_sequence >= change_sequence
  `.execute(database);
}

export async function getRecordsById<Name extends CollectionName>(
  database: LocalDatabase,
  collectionName: Name,
  ids: string[],
): Promise<Map<string, ReplicaRecord<Name>>> {
  const { rows } = await sql<{ id: string; record: string }>`
    select id, record from ${sql.table(TABLE_NAMES[collectionName])}
    where id in (select value from json_each(${JSON.stringify(ids)}))
  `.execute(database);
  return new Map(
    rows.map(row => [row.id, JSON.parse(row.record) as ReplicaRecord<Name>]),
  );
}

/** Reads the whole collection, so screens use it only for the small ones. */
export async function listRecords<Name extends CollectionName>(
  database: LocalDatabase,
  collectionName: Name,
): Promise<ReplicaRecord<Name>[]> {
  const { rows } = await sql<{ record: string }>`
    select record from ${sql.table(TABLE_NAMES[collectionName])}
  `.execute(database);
  return rows.map(row => JSON.parse(row.record) as ReplicaRecord<Name>);
}

export async function findRecord<Name extends CollectionName>(
  database: LocalDatabase,
  collectionName: Name,
  id: string,
): Promise<ReplicaRecord<Name> | null> {
  const recordsById = await getRecordsById(database, collectionName, [id]);
  return recordsById.get(id) ?? null;
}

/** A stale record stays readable, and any copy from the server replaces it. */
export async function markRecordsStale(database: LocalDatabase): Promise<void> {
  for (const tableName of Object.values(TABLE_NAMES)) {
    await database
      .updateTable(tableName)
      .set({ change_sequence: STALE_SEQUENCE })
      .execute();
  }
}

export async function deleteStaleRecords(
  database: LocalDatabase,
): Promise<void> {
  for (const tableName of Object.values(TABLE_NAMES)) {
    await database
      .deleteFrom(tableName)
      .where('change_sequence', '=', STALE_SEQUENCE)
      .execute();
  }
}
