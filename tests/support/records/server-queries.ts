import type { Rating } from '@standfast/domain';
import type { Database } from '../../../src/backend/database/database';
import { getAsset } from './core-records';

export function listServerAssessments(database: Database) {
  return database
    .selectFrom('assessments')
    .selectAll()
    .orderBy('changeSequence')
    .execute();
}

export function listServerPhotos(database: Database) {
  return database
    .selectFrom('photos')
    .selectAll()
    .orderBy('changeSequence')
    .execute();
}

export async function getServerRating(
  database: Database,
  assetId: string,
): Promise<Rating | null> {
  const { latestRating } = await getAsset(database, assetId);
  return latestRating;
}
