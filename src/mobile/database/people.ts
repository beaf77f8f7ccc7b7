import type { Contractor, Role, User, UserStatus } from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { joinConditions } from './conditions';
import { buildSearchConditions, buildSearchText } from './search-terms';
import type { LocalDatabase, PageRange } from './tables';

/** An omitted field or an empty list matches every user. */
export interface UserFilter {
  searchText?: string;
  roles?: Role[];
  statuses?: UserStatus[];
}

const USER_SEARCH_TEXT = buildSearchText([
  sql`users.record ->> '$.displayName'`,
  sql`users.record ->> '$.email'`,
  sql`replace(users.record ->> '$.phone', ' ', '')`,
  sql`(select record ->> '$.name' from contractors where id = users.contractor_id)`,
]);

/** The SQL form of `getUserStatus`. */
const USER_STATUS = sql<UserStatus>`case
  when not users.active then 'disabled'
  when users.record ->> '$.hasJoined' then 'active'
  else 'invited' end`;

function buildUserCondition({
  searchText,
  roles,
  statuses,
}: UserFilter): RawBuilder<boolean> {
  return joinConditions([
    ...buildSearchConditions(USER_SEARCH_TEXT, searchText),
    roles?.length && sql`users.role in (${sql.join(roles)})`,
    statuses?.length && sql`${USER_STATUS} in (${sql.join(statuses)})`,
  ]);
}

/** In name order. Searches the name, email, phone and firm. */
export async function searchUsers(
  database: LocalDatabase,
  filter: UserFilter,
  { offset, limit }: PageRange,
): Promise<User[]> {
  const { rows } = await sql<{ record: string }>`
    select record from users where ${buildUserCondition(filter)}
    order by lower(record ->> '$.displayName'), id limit ${limit} offset ${offset}
  `.execute(database);
  return rows.map(row => JSON.parse(row.record) as User);
}

export async function countUsers(
  database: LocalDatabase,
  filter: UserFilter,
): Promise<number> {
  const { userCount } = await database
    .selectFrom('users')
    .select(sql<number>`count(*)`.as('userCount'))
    .where(buildUserCondition(filter))
    .executeTakeFirstOrThrow();
  return userCount;
}

function buildContractorCondition(searchText: string): RawBuilder<boolean> {
  const nameAndTrades = buildSearchText([
    sql`record ->> '$.name'`,
    sql`record ->> '$.trades'`,
  ]);
  return joinConditions(buildSearchConditions(nameAndTrades, searchText));
}

/** In name order, with disabled firms last. */
export async function searchContractors(
  database: LocalDatabase,
  searchText: string,
  { offset, limit }: PageRange,
): Promise<Contractor[]> {
  const { rows } = await sql<{ record: string }>`
    select record from contractors where ${buildContractorCondition(searchText)}
    order by record ->> '$.active' desc, lower(record ->> '$.name'), id
    limit ${limit} offset ${offset}
  `.execute(database);
  return rows.map(row => JSON.parse(row.record) as Contractor);
}

export async function countContractors(
  database: LocalDatabase,
  searchText: string,
): Promise<number> {
  const { contractorCount } = await database
    .selectFrom('contractors')
    .select(sql<number>`count(*)`.as('contractorCount'))
    .where(buildContractorCondition(searchText))
    .executeTakeFirstOrThrow();
  return contractorCount;
}
