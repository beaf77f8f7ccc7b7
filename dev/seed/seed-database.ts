import {
  convertToTerritoryTime,
  getTerritoryDate,
  type DisasterEvent,
  type Role,
  type User,
} from '@standfast/domain';
import type { Dependencies } from '../../src/backend/dependencies';
import { getTerritory } from '../../src/backend/services/territory.service';
import { NEARBY_ASSET_NAME } from './asset-register';
import { seedAssets } from './assets';
import { seedFlood, seedStorm } from './closed-events';
import { seedCyclone } from './cyclone';
import { createIllustrationRenderer } from './illustrations/renderer';
import { createRandom, type SeedContext } from './seed-context';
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
  return { users, events: { cyclone, flood, storm } };
}
