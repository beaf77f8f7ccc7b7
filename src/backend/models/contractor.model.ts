import type { Contractor, ContractorPatch, ListPage } from '@standfast/domain';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';
import { matchVisibleContractors, type Reader } from './visibility';

type ContractorQuery = SelectQueryBuilder<Tables, 'contractors', Contractor>;

export const CONTRACTOR_COLUMNS = [
  'id',
  'changeSequence',
  'name',
  'trades',
  'contactPhone',
  'active',
] as const;

function selectContractor(database: Database, id: string): ContractorQuery {
  return database
    .selectFrom('contractors')
    .select(CONTRACTOR_COLUMNS)
    .where('id', '=', id);
}

export function selectVisibleContractors(
  database: Database,
  reader: Reader,
): ContractorQuery {
  return database
    .selectFrom('contractors')
    .select(CONTRACTOR_COLUMNS)
    .where(matchVisibleContractors(reader));
}

export function findVisibleContractor(
  database: Database,
  reader: Reader,
  id: string,
): Promise<Contractor | undefined> {
  return selectVisibleContractors(database, reader)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findContractorByAuthor(
  database: Database,
  id: string,
  createdBy: string,
): Promise<Contractor | undefined> {
  return selectContractor(database, id)
    .where('createdBy', '=', createdBy)
    .executeTakeFirst();
}

export async function getContractorName(
  database: Database,
  id: string,
): Promise<string> {
  const { name } = await selectContractor(
    database,
    id,
  ).executeTakeFirstOrThrow();
  return name;
}

export function readContractorPage(
  database: Database,
  reader: Reader,
  cursor: string | undefined,
): Promise<ListPage<Contractor>> {
  return readListPage(selectVisibleContractors(database, reader), cursor);
}

export function lockContractorForUpdate(
  transaction: Transaction,
  id: string,
): Promise<Contractor | undefined> {
  return selectContractor(transaction, id).forNoKeyUpdate().executeTakeFirst();
}

/** Prevents the firm from being disabled until `transaction` ends. */
export function lockContractorForShare(
  transaction: Transaction,
  id: string,
): Promise<Contractor | undefined> {
  return selectContractor(transaction, id).forShare().executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertContractor(
  database: Database,
  contractor: Insertable<Tables['contractors']>,
): Promise<Contractor | undefined> {
  return database
    .insertInto('contractors')
    .values(contractor)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(CONTRACTOR_COLUMNS)
    .executeTakeFirst();
}

export function updateContractor(
  database: Database,
  id: string,
  changes: ContractorPatch,
): Promise<Contractor> {
  return database
    .updateTable('contractors')
    .set(changes)
    .where('id', '=', id)
    .returning(CONTRACTOR_COLUMNS)
    .executeTakeFirstOrThrow();
}
