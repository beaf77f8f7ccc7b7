import { changeQuerySchema } from '@standfast/domain';
import { Semaphore } from 'async-mutex';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication.middleware';
import { getChangePage } from '../services/change-feed.service';

/** Fewer than the pool's connections, so that writes never queue behind hundreds of downloads. */
const MAX_CONCURRENT_PAGE_READS = 3;

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();
  const pageSemaphore = new Semaphore(MAX_CONCURRENT_PAGE_READS);

  router.get('/changes', async (request, response) => {
    const { since } = changeQuerySchema.parse(request.query);
    await pageSemaphore.runExclusive(async () => {
      // The phone may have timed out while the request waited.
      if (!request.socket.destroyed) {
        response.json(
          await getChangePage(dependencies, getActor(response), since),
        );
      }
    });
  });

  return router;
}
