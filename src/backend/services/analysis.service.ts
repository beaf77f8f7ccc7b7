import type { EventAnalysis } from '@standfast/domain';
import { analyseAssets } from '../analysis/asset-analysis';
import { analyseTasks } from '../analysis/task-analysis';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { sumRepairEstimates } from '../models/asset-analysis.model';
import { getToday } from '../territory';
import { getEvent } from './event.service';

export async function getEventAnalysis(
  dependencies: Dependencies,
  eventId: string,
): Promise<EventAnalysis> {
  const { database, clock, config } = dependencies;
  const generatedAt = clock.now().toISOString();
  const today = getToday(dependencies);
  const event = await getEvent(dependencies, eventId);

  // No figure combines two of these parts, so each can read its own snapshot.
  const [assetAnalysis, repairEstimate, taskAnalysis] = await Promise.all([
    runInSnapshot(database, snapshot =>
      analyseAssets(snapshot, event, today, config.territory.timeZone),
    ),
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
