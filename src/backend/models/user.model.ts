import type { ListPage, User } from '@standfast/domain';
import {
  sql,
  type Insertable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import pg from 'pg';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';
import {
  matchUsersWithVisibleEmail,
  matchVisibleUsers,
  type Reader,
} from './visibility';

export type NewUser = Insertable<Tables['users']>;
export type StoredUser = User & { email: string };

const CONTACT_COLUMNS = [
  'id',
  'changeSequence',
  'displayName',
  'phone',
  'role',
  'contractorId',
  'active',
  'hasJoined',
  'createdAt',
] as const;
export const USER_COLUMNS = [...CONTACT_COLUMNS, 'email'] as const;

export function selectVisibleUsers(
  database: Database,
  reader: Reader,
): SelectQueryBuilder<Tables, 'users', User> {
  const isEmailVisible = matchUsersWithVisibleEmail(reader);
  const email = sql<string | null>`case when ${isEmailVisible} then email end`;
  return database
    .selectFrom('users')
    .select([...CONTACT_COLUMNS, email.as('email')])
    .where(matchVisibleUsers(reader));
}

export function findVisibleUser(
  database: Database,
  reader: Reader,
  id: string,
): Promise<User | undefined> {
  return selectVisibleUsers(database, reader)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function readUserPage(
  database: Database,
  reader: Reader,
  cursor: string | undefined,
): Promise<ListPage<User>> {
  return readListPage(selectVisibleUsers(database, reader), cursor);
}

function selectUsers(
  database: Database,
): SelectQueryBuilder<Tables, 'users', StoredUser> {
  return database.selectFrom('users').select(USER_COLUMNS);
}

export function findUserByAuthor(
  database: Database,
  id: string,
  createdBy: string,
): Promise<StoredUser | undefined> {
  return selectUsers(database)
    .where(builder => builder.and({ id, createdBy }))
    .executeTakeFirst();
}

/** Prevents the user from being disabled or moved until `transaction` ends. */
export function lockUserForShare(
  transaction: Transaction,
  id: string,
): Promise<StoredUser | undefined> {
  return selectUsers(transaction)
    .where('id', '=', id)
    .forShare()
    .executeTakeFirst();
}

/** Omits an admin whom a concurrent transaction disabled or demoted while this one waited. */
export function lockUserAndActiveAdmins(
  transaction: Transaction,
  id: string,
): Promise<StoredUser[]> {
  return selectUsers(transaction)
    .where(builder =>
      builder.and({ role: 'admin', active: true }).or('id', '=', id),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns undefined when the id or the email exists. */
export function insertUserIfAbsent(
  database: Database,
  user: NewUser,
): Promise<StoredUser | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}

export function insertUser(
  database: Database,
  user: NewUser,
): Promise<StoredUser> {
  return database
    .insertInto('users')
    .values(user)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateUser(
  database: Database,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<StoredUser> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function isDuplicateEmailError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === 'users_email_key'
  );
}
