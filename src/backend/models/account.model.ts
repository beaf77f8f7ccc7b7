import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import { prepareRowQuery, selectRecord } from '../database/prepared-query';
import { USER_COLUMNS, type StoredUser } from './user.model';

/** A user with the fields that only authentication reads. */
export interface Account {
  user: StoredUser;
  passwordHash: string | null;
  /** False when the user or their firm is disabled. */
  isEnabled: boolean;
}

type AccountRow = StoredUser & Omit<Account, 'user'>;

function prepareAccountLookup(
  name: string,
  condition: RawBuilder<unknown>,
): (database: Database, value: string) => Promise<Account | undefined> {
  const findRow = prepareRowQuery<[value: string], AccountRow>(
    name,
    sql`
      select ${selectRecord([...USER_COLUMNS, 'passwordHash', 'isEnabled'])} from (
        select users.*, users.active and contractors.active is not false as is_enabled
        from users left join contractors on contractors.id = users.contractor_id
      ) as accounts
      where ${condition}`,
  );
  return async (database, value) => {
    const row = await findRow(database, value);
    if (row === undefined) {
      return undefined;
    }
    const { passwordHash, isEnabled, ...user } = row;
    return { user, passwordHash, isEnabled };
  };
}

export const findAccountById = prepareAccountLookup(
  'findAccountById',
  sql`id = $1`,
);

export const findAccountByEmail = prepareAccountLookup(
  'findAccountByEmail',
  sql`email = $1`,
);

export const findAccountBySignIn = prepareAccountLookup(
  'findAccountBySignIn',
  sql`id = (select user_id from sign_ins where sign_ins.id = $1)`,
);
