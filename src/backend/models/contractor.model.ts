import type { Contractor } from '@standfast/domain';
import type { Database } from '../database/database';

export const CONTRACTOR_COLUMNS = [
  'id',
  'changeSequence',
  'name',
  'trades',
  'contactPhone',
  'active',
] as const;

export function getContractor(
  database: Database,
  id: string,
): Promise<Contractor> {
  return database
    .selectFrom('contractors')
    .select(CONTRACTOR_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
