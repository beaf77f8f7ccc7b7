import type { Changes, CollectionName } from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { updateDerivedColumns } from './derived-columns';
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

/** For each table on which derived columns depend, the column that names the asset. */
const ASSET_ID_COLUMNS: Partial<Record<keyof Tables, string>> = {
  assets: 'id',
  assessment_assignments: 'asset_id',
  assessments: 'asset_id',
  tasks: 'asset_id',
};

/** Runs an insert or delete on `tableName`, in one transaction with the update of its derived columns. */
async function executeWrite(
  database: LocalDatabase,
  tableName: keyof Tables,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const assetIdColumn = ASSET_ID_COLUMNS[tableName];
  if (assetIdColumn === undefined) {
    await statement.execute(database);
    return;
  }
  if (!database.isTransaction) {
    return database
      .transaction()
      .execute(transaction => executeWrite(transaction, tableName, statement));
  }
  const { rows } = await sql<{ assetId: string }>`
    ${statement} returning ${sql.id(assetIdColumn)} as assetId
  `.execute(database);
  await updateDerivedColumns(
    database,
    rows.map(row => row.assetId),
  );
}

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
  const tableName = TABLE_NAMES[collectionName];
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  const statement = sql`
    insert into ${sql.table(tableName)} (id, change_sequence, record)
    select value ->> '$.id', value ->> '$.changeSequence', value
    from json_each(${JSON.stringify(records)})
    where true
    on conflict (id) do update
    set change_sequence = excluded.change_sequence, record = excluded.record
    where excluded.change_sequence >= change_sequence`;
  await executeWrite(database, tableName, statement);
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
    const statement = sql`delete from ${sql.table(tableName)} where change_sequence = ${STALE_SEQUENCE}`;
    await executeWrite(database, tableName, statement);
  }
}
