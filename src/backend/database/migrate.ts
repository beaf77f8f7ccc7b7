import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import * as changeFeed from './migrations/001-change-feed';
import * as users from './migrations/002-users';
import * as credentials from './migrations/003-credentials';
import * as events from './migrations/004-events';
import * as assets from './migrations/005-assets';
import * as assessments from './migrations/006-assessments';
import * as photos from './migrations/007-photos';
import * as tasks from './migrations/008-tasks';
import * as notifications from './migrations/009-notifications';
import * as accountManagement from './migrations/010-account-management';
import * as assessmentAssignments from './migrations/011-assessment-assignments';
import * as detailedAssessments from './migrations/012-detailed-assessments';
import * as maintenance from './migrations/013-maintenance';
import * as lessons from './migrations/014-lessons';
import * as assetRegisters from './migrations/015-asset-registers';
import * as analysisIndex from './migrations/016-analysis-index';

/** Imported statically so that the server bundle contains them. They run in key order. */
const MIGRATIONS: Record<string, Migration> = {
  '001-change-feed': changeFeed,
  '002-users': users,
  '003-credentials': credentials,
  '004-events': events,
  '005-assets': assets,
  '006-assessments': assessments,
  '007-photos': photos,
  '008-tasks': tasks,
  '009-notifications': notifications,
  '010-account-management': accountManagement,
  '011-assessment-assignments': assessmentAssignments,
  '012-detailed-assessments': detailedAssessments,
  '013-maintenance': maintenance,
  '014-lessons': lessons,
  '015-asset-registers': assetRegisters,
  '016-analysis-index': analysisIndex,
};

/** Safe to call from several processes at once: the migrator holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  }).migrateToLatest();
  if (error !== undefined) {
    throw new Error('Cannot migrate the database at DATABASE_URL', {
      cause: error,
    });
  }
}
