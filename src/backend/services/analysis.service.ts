import { getTerritoryDate, type EventAnalysis } from '@standfast/domain';
import { requireRecord } from '../api-error';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { sumRepairEstimates } from '../models/asset-analysis.model';
import { findEvent } from '../models/event.model';
import { analyseAssets } from './asset-analysis';
import { analyseTasks } from './task-analysis';
import { getTerritory } from './territory.service';

export function getEventAnalysis(
  dependencies: Dependencies,
  eventId: string,
): Promise<EventAnalysis> {
  const { timeZone, utcOffsetMinutes } = getTerritory(dependencies);
  const generatedAt = dependencies.clock.now().toISOString();
  const today = getTerritoryDate(generatedAt, utcOffsetMinutes);

  return runInSnapshot(dependencies.database, async snapshot => {
    const event = requireRecord(await findEvent(snapshot, eventId));
    return {
      eventId,
      generatedAt,
      ...(await analyseAssets(snapshot, event, { timeZone, today })),
      ...(await sumRepairEstimates(snapshot, eventId)),
      ...(await analyseTasks(snapshot, eventId, today)),
    };
  });
}
