import {
  convertToTerritoryTime,
  getTerritoryDate,
  type DisasterEvent,
  type Role,
  type User,
} from '@standfast/domain';
import type { Dependencies } from '../../src/backend/dependencies';
import { getTerritory } from '../../src/backend/territory';
import { NEARBY_ASSET_NAME } from './asset-register';
import { seedAssets } from './assets';
import { seedAssignments } from './assignments';
import { seedFlood, seedStorm } from './closed-events';
import { seedContractors } from './contractors';
import { seedCyclone } from './cyclone';
import { seedDetailedAssessments } from './detailed-assessments';
import { createIllustrationRenderer } from './illustrations/renderer';
import { markOlderNotificationsRead } from './inboxes';
import { seedLessons } from './lessons';
import { seedMaintenance } from './maintenance';
import { createRandom, type SeedContext } from './seed-context';
import { planTasks } from './task-plans';
import { seedTasks } from './tasks';
import { insertOtherAssessors, insertTestLogins } from './users';

export interface SeedResult {
  users: Record<Role, User>;
  events: Record<'cyclone' | 'flood' | 'storm', DisasterEvent>;
}

/** Fills an empty, migrated database. Dates are relative to `dependencies.clock`. */
export async function seedDatabase(
  dependencies: Dependencies,
): Promise<SeedResult> {
  const now = dependencies.clock.now().toISOString();
  const { utcOffsetMinutes } = getTerritory(dependencies);
  const users = await insertTestLogins(dependencies);
  const context: SeedContext = {
    dependencies,
    random: createRandom(),
    renderIllustration: createIllustrationRenderer(),
    utcOffsetMinutes,
    now,
    today: getTerritoryDate(now, utcOffsetMinutes),
    lastYear: convertToTerritoryTime(now, utcOffsetMinutes).year() - 1,
    admin: users.admin,
    coordinator: users.coordinator,
    assessors: [users.assessor, ...(await insertOtherAssessors(dependencies))],
  };

  const assets = await seedAssets(context);
  const assessableAssets = assets.filter(
    asset => asset.name !== NEARBY_ASSET_NAME,
  );
  const flood = await seedFlood(context, assessableAssets);
  const storm = await seedStorm(context, assessableAssets);
  const cyclone = await seedCyclone(context, assessableAssets);

  const usersByTrade = await seedContractors(context, users);
  await seedTasks(context, [
    ...planTasks(context, usersByTrade, flood),
    ...planTasks(context, usersByTrade, cyclone),
  ]);
  const events = { cyclone: cyclone.event, flood: flood.event, storm };
  await seedDetailedAssessments(context, cyclone, flood);
  await seedAssignments(context, cyclone, assets);
  await seedMaintenance(context, assets, usersByTrade);
  await seedLessons(context, events);
  for (const user of Object.values(users)) {
    await markOlderNotificationsRead(context, user);
  }
  return { users, events };
}
