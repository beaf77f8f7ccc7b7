import type { Observation } from '../../database/assessment-drafts';
import { findRecord } from '../../database/replica';
import type { SessionResources } from '../session/session-resources';

export async function createObservation(
  { database, device }: SessionResources,
  assetId: string,
): Promise<Observation> {
  const asset = await findRecord(database, 'assets', assetId);
  return {
    capturedAt: device.clock.now().toISOString(),
    previousRatedAt: asset?.ratedAt ?? null,
    assetSequence: asset?.changeSequence ?? null,
  };
}
