import { isContractorRole, type User } from '@standfast/domain';
import type { Dependencies } from '../dependencies';
import { resolveCursor } from '../feed/change-cursor';
import type { PagePlan } from '../feed/change-page';
import { planDeltaPage } from '../feed/delta-page';
import { readSnapshotPage } from '../feed/snapshot-page';
import { getGeneration } from '../models/generation.model';

/** Reads no record, so that the caller can look for the page in its cache first. */
export async function planChangePage(
  dependencies: Dependencies,
  actor: User,
  since: string | undefined,
): Promise<PagePlan> {
  const generation = await getGeneration(dependencies.database);
  const cursor = resolveCursor(since, actor, generation);
  // A contractor user's visible set also shrinks, which a delta cannot express.
  if (isContractorRole(actor.role)) {
    return {
      cacheKey: null,
      readPage: () => readSnapshotPage(dependencies, actor, cursor),
    };
  }
  return planDeltaPage(dependencies, actor, cursor);
}
