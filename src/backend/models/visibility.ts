import { isContractorRole, type TaskActor } from '@standfast/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

// The routes and the change feed share these conditions. Each refers to its table by name.

export type Reader = TaskActor;
export type Condition = RawBuilder<SqlBool>;

function restrictContractorUser(
  reader: Reader,
  condition: Condition,
): Condition {
  return isContractorRole(reader.role) ? sql`(${condition})` : sql`true`;
}

/** The SQL form of `canReadTask`. */
export function matchVisibleTasks(reader: Reader): Condition {
  const isOwnFirm: Condition = sql`tasks.contractor_id = ${reader.contractorId}`;
  return restrictContractorUser(
    reader,
    reader.role === 'contractorLead'
      ? isOwnFirm
      : sql`${isOwnFirm} and tasks.assignee_id = ${reader.id}`,
  );
}

export function matchVisibleAssets(reader: Reader): Condition {
  return restrictContractorUser(
    reader,
    sql`assets.id in (select asset_id from tasks where ${matchVisibleTasks(reader)})`,
  );
}

export function matchVisibleContractors(reader: Reader): Condition {
  return restrictContractorUser(
    reader,
    sql`contractors.id = ${reader.contractorId}`,
  );
}

export function matchVisibleUsers(reader: Reader): Condition {
  return restrictContractorUser(
    reader,
    sql`users.contractor_id = ${reader.contractorId} or users.role in ('admin', 'coordinator')`,
  );
}

export function matchUsersWithVisibleEmail(reader: Reader): Condition {
  return restrictContractorUser(reader, sql`users.id = ${reader.id}`);
}

/** Excludes what a contractor user was sent in an earlier firm or government role. */
export function matchVisibleNotifications(reader: Reader): Condition {
  const isOwnFirm = restrictContractorUser(
    reader,
    sql`notifications.contractor_id = ${reader.contractorId}`,
  );
  return sql`notifications.user_id = ${reader.id} and ${isOwnFirm}`;
}

function matchVisibleHistory(
  reader: Reader,
  tableName: 'taskUpdates' | 'photos',
): Condition {
  const table = sql.table(tableName);
  return restrictContractorUser(
    reader,
    sql`not ${table}.is_government_only and (
      ${table}.contractor_id is null or ${table}.contractor_id = ${reader.contractorId}
    )`,
  );
}

/** Matches the visible updates of the visible tasks that satisfy `taskFilter`. */
export function matchVisibleTaskUpdates(
  reader: Reader,
  taskFilter: Condition,
): Condition {
  return sql`${matchVisibleHistory(reader, 'taskUpdates')} and task_updates.task_id in (
    select id from tasks where ${matchVisibleTasks(reader)} and (${taskFilter})
  )`;
}

/** Matches the attached photos, and the visible own photos, of the visible tasks that satisfy `taskFilter`. */
export function matchVisibleTaskPhotos(
  reader: Reader,
  taskFilter: Condition,
): Condition {
  const isMatchingTask = sql`${matchVisibleTasks(reader)} and (${taskFilter})`;
  // A union uses the indexes of both branches; OR would scan the table.
  return sql`photos.id in (
    select unnest(attached_photo_ids) from tasks where ${isMatchingTask}
    union all
    select photos.id from photos
    join tasks on photos.owner_type = 'task' and photos.owner_id = tasks.id
    where ${isMatchingTask} and ${matchVisibleHistory(reader, 'photos')}
  )`;
}

export function matchVisiblePhotos(reader: Reader): Condition {
  return restrictContractorUser(
    reader,
    matchVisibleTaskPhotos(reader, sql`true`),
  );
}
