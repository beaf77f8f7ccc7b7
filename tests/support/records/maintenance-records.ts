import { randomUUID } from 'node:crypto';
import { getDayOfMonth, type MaintenanceSchedule } from '@standfast/domain';
import type { Database } from '../../../src/backend/database/database';
import {
  SCHEDULE_COLUMNS,
  type NewSchedule,
} from '../../../src/backend/models/maintenance-schedule.model';
import { insertAsset, insertUser } from './core-records';

/** Defaults to every 6 months from 2025-08-31, with no firm. Inserts an asset unless given one. */
export async function insertSchedule(
  database: Database,
  overrides: Partial<NewSchedule> = {},
): Promise<MaintenanceSchedule> {
  const { nextDue = '2025-08-31' } = overrides;
  const { id: createdBy } = await insertUser(database, { role: 'admin' });
  return database
    .insertInto('maintenanceSchedules')
    .values({
      id: randomUUID(),
      assetId:
        overrides.assetId ?? (await insertAsset(database, { createdBy })).id,
      title: 'Clear gutters',
      intervalMonths: 6,
      nextDue,
      anchorDay: getDayOfMonth(nextDue),
      active: true,
      createdBy,
      ...overrides,
    })
    .returning(SCHEDULE_COLUMNS)
    .executeTakeFirstOrThrow();
}
