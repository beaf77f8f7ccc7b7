import {
  computeServiceHistories,
  getReturnToServiceDays,
  isAwaitingAssessment,
  isOutOfServiceOn,
  type CalendarDate,
  type DisasterEvent,
  type DisplayRating,
  type ServiceHistory,
} from '@standfast/domain';
import {
  listEstimatedAssetIds,
  listServiceEvidence,
  listUnassessedAssets,
} from '../../database/asset-analysis';
import type { LocalDatabase } from '../../database/tables';

/** The assets that one figure of the analysis counts. */
export type AssetGroup =
  | { kind: 'rating'; rating: DisplayRating }
  | { kind: 'outOfService'; date: CalendarDate }
  | { kind: 'returned' }
  | { kind: 'estimated' };

interface AnalysisScope {
  database: LocalDatabase;
  event: DisasterEvent;
  utcOffsetMinutes: number;
}

async function listAssessedAssetIds(
  { database, event, utcOffsetMinutes }: AnalysisScope,
  isIncluded: (history: ServiceHistory) => boolean,
): Promise<string[]> {
  const evidence = await listServiceEvidence(
    database,
    event.id,
    utcOffsetMinutes,
  );
  return computeServiceHistories(evidence)
    .filter(isIncluded)
    .map(history => history.assetId);
}

async function listUnassessedAssetIds({
  database,
  event,
}: AnalysisScope): Promise<string[]> {
  const assets = await listUnassessedAssets(database, event.id);
  return assets
    .filter(asset => isAwaitingAssessment(asset, event))
    .map(asset => asset.id);
}

export async function listGroupAssetIds(
  scope: AnalysisScope,
  group: AssetGroup,
): Promise<string[]> {
  switch (group.kind) {
    case 'rating':
      // An asset whose only assessment is an untrusted green is also unassessed.
      return [
        ...(await listAssessedAssetIds(
          scope,
          ({ rating }) => rating === group.rating,
        )),
        ...(group.rating === 'unassessed'
          ? await listUnassessedAssetIds(scope)
          : []),
      ];
    case 'outOfService':
      return listAssessedAssetIds(scope, history =>
        isOutOfServiceOn(history, group.date),
      );
    case 'returned':
      return listAssessedAssetIds(
        scope,
        history => getReturnToServiceDays(history) !== null,
      );
    case 'estimated':
      return listEstimatedAssetIds(scope.database, scope.event.id);
  }
}
