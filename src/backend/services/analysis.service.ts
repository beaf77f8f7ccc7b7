import { setImmediate } from 'node:timers/promises';
import {
  isAwaitingAssessment,
  type AssetAnalysis,
  type CalendarDate,
  type DisasterEvent,
  type EventAnalysis,
} from '@standfast/domain';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  listServiceEvidence,
  listUnassessedAssets,
  sumRepairEstimates,
} from '../models/asset-analysis.model';
import { analyseAssessments } from './asset-analysis';
import { getEvent } from './event.service';
import { analyseTasks } from './task-analysis';
import { getToday } from './territory.service';

function getAssetAnalysis(
  { database, config }: Dependencies,
  event: DisasterEvent,
  today: CalendarDate,
): Promise<AssetAnalysis> {
  return runInSnapshot(database, async snapshot => {
    const assessments = await listServiceEvidence(
      snapshot,
      event.id,
      config.territory.timeZone,
    );
    // `setImmediate` lets the query start, so that it runs while Node computes.
    const [unassessedAssets, analysis] = await Promise.all([
      listUnassessedAssets(snapshot, event.id),
      setImmediate().then(() => analyseAssessments(event, assessments, today)),
    ]);
    const awaitingAssets = unassessedAssets.filter(asset =>
      isAwaitingAssessment(asset, event),
    );
    analysis.ratingDistribution.unassessed += awaitingAssets.length;
    return analysis;
  });
}

export async function getEventAnalysis(
  dependencies: Dependencies,
  eventId: string,
): Promise<EventAnalysis> {
  const { database, clock } = dependencies;
  const generatedAt = clock.now().toISOString();
  const today = getToday(dependencies);
  const event = await getEvent(dependencies, eventId);

  // No figure combines two of these parts, so each can read its own snapshot.
  const [assetAnalysis, repairEstimate, taskAnalysis] = await Promise.all([
    getAssetAnalysis(dependencies, event, today),
    sumRepairEstimates(database, eventId),
    runInSnapshot(database, snapshot => analyseTasks(snapshot, eventId, today)),
  ]);
  return {
    eventId,
    generatedAt,
    ...assetAnalysis,
    ...repairEstimate,
    ...taskAnalysis,
  };
}
