import type { User } from '@standfast/domain';
import {
  sql,
  type ExpressionOrFactory,
  type Insertable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import {
  matchUsersWithVisibleEmail,
  matchVisibleUsers,
  type Reader,
} from './visibility';

export type NewUser = Insertable<Tables['users']>;
export type StoredUser = User & { email: string };

/** A user with the fields that only authentication reads. */
export interface Account {
  user: StoredUser;
  passwordHash: string | null;
  /** False when the user or their firm is disabled. */
  isEnabled: boolean;
}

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

async function findAccount(
  database: Database,
  condition: ExpressionOrFactory<Tables, 'users', SqlBool>,
): Promise<Account | undefined> {
  const row = await database
    .selectFrom('users')
    .select([
      ...USER_COLUMNS,
      'passwordHash',
      sql<boolean>`users.active and (
        select contractors.active from contractors where contractors.id = users.contractor_id
      ) is not false`.as('isEnabled'),
    ])
    .where(condition)
    .executeTakeFirst();
  if (row === undefined) {
    return undefined;
  }
  const { passwordHash, isEnabled, ...user } = row;
  return { user, passwordHash, isEnabled };
}

export function findAccountById(
  database: Database,
  id: string,
): Promise<Account | undefined> {
  return findAccount(database, builder => builder('id', '=', id));
}

export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  return findAccount(database, builder => builder('email', '=', email));
}

export function findAccountBySignIn(
  database: Database,
  signInId: string,
): Promise<Account | undefined> {
  return findAccount(
    database,
    sql<boolean>`id = (select user_id from sign_ins where sign_ins.id = ${signInId})`,
  );
}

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

export function updatePasswordHash(
  database: Database,
  id: string,
  passwordHash: string,
): Promise<StoredUser> {
  return database
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}
