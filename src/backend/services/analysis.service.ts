import { setImmediate } from 'node:timers/promises';
import { type EventAnalysis } from '@standfast/domain';
import { requireRecord } from '../api-error';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  listServiceEvidence,
  listUnassessedAssets,
  sumRepairEstimates,
} from '../models/asset-analysis.model';
import { findEvent } from '../models/event.model';
import { analyseAssets } from './asset-analysis';
import { analyseTasks } from './task-analysis';
import { getToday } from './territory.service';

export function getEventAnalysis(
  dependencies: Dependencies,
  eventId: string,
): Promise<EventAnalysis> {
  const { timeZone } = dependencies.config.territory;
  const generatedAt = dependencies.clock.now().toISOString();
  const today = getToday(dependencies);

  return runInSnapshot(dependencies.database, async snapshot => {
    const event = requireRecord(await findEvent(snapshot, eventId));
    const repairEstimate = await sumRepairEstimates(snapshot, eventId);
    const unassessedAssets = await listUnassessedAssets(snapshot, eventId);
    const assessments = await listServiceEvidence(snapshot, eventId, timeZone);

    // `setImmediate` lets the first task query start, so that it runs while Node computes.
    const [taskAnalysis, assetAnalysis] = await Promise.all([
      analyseTasks(snapshot, eventId, today),
      setImmediate().then(() =>
        analyseAssets(event, assessments, unassessedAssets, today),
      ),
    ]);
    return {
      eventId,
      generatedAt,
      ...assetAnalysis,
      ...repairEstimate,
      ...taskAnalysis,
    };
  });
}
