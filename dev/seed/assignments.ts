import { randomUUID } from 'node:crypto';
import {
  isInEventArea,
  type Asset,
  type Timestamp,
  type User,
} from '@standfast/domain';
import { assignAssets } from '../../src/backend/services/assessment-assignment.service';
import type { AssessedEvent } from './assessments';
import { NEARBY_ASSET_NAME } from './asset-register';
import {
  getDependenciesAt,
  getTimestamp,
  type SeedContext,
} from './seed-context';

const DONE_COUNT_RANGE = { min: 8, max: 24 };
const REMAINING_COUNT_RANGE = { min: 5, max: 12 };

/** Gives each assessor some assets that they went on to assess, and some that are left. */
export async function seedAssignments(
  context: SeedContext,
  { event, assessments }: AssessedEvent,
  assets: Asset[],
): Promise<void> {
  const { random, coordinator } = context;
  const unassessedAssets = assets.filter(
    asset =>
      isInEventArea(asset, event) &&
      !assessments.some(({ assetId }) => assetId === asset.id),
  );
  const availableAssets = [
    ...unassessedAssets.filter(({ name }) => name === NEARBY_ASSET_NAME),
    ...random.helpers.shuffle(
      unassessedAssets.filter(({ name }) => name !== NEARBY_ASSET_NAME),
    ),
  ];

  async function assignAssetsAt(
    time: Timestamp,
    assessor: User,
    assetIds: string[],
  ): Promise<void> {
    await assignAssets(getDependenciesAt(context, time), coordinator, {
      id: randomUUID(),
      eventId: event.id,
      assessorId: assessor.id,
      assetIds,
    });
  }

  for (const assessor of context.assessors) {
    const assessedIds = assessments
      .filter(({ assessorId }) => assessorId === assessor.id)
      .map(({ assetId }) => assetId);
    await assignAssetsAt(
      getTimestamp(context, event.startDate, 6.5),
      assessor,
      random.helpers.arrayElements(assessedIds, DONE_COUNT_RANGE),
    );
    const remainingAssets = availableAssets.splice(
      0,
      random.number.int(REMAINING_COUNT_RANGE),
    );
    await assignAssetsAt(
      context.now,
      assessor,
      remainingAssets.map(({ id }) => id),
    );
  }
}
