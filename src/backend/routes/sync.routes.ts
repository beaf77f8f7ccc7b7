import { changeQuerySchema } from '@standfast/domain';
import { Semaphore } from 'async-mutex';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createPageCache } from '../feed/page-cache';
import { getActor } from '../middleware/authentication.middleware';
import { planChangePage } from '../services/change-feed.service';

/** Each uses up to two of the pool's ten connections, so writes never queue behind downloads. */
const MAX_CONCURRENT_PAGE_READS = 3;

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();
  const pageSemaphore = new Semaphore(MAX_CONCURRENT_PAGE_READS);
  const pageCache = createPageCache();

  router.get('/changes', async (request, response) => {
    const { since } = changeQuerySchema.parse(request.query);
    await pageSemaphore.runExclusive(async () => {
      // The phone may have timed out while the request waited.
      if (request.socket.destroyed) {
        return;
      }
      const { cacheKey, readPage } = await planChangePage(
        dependencies,
        getActor(response),
        since,
      );
      if (cacheKey !== null && request.acceptsEncodings('gzip')) {
        const content = await pageCache.getGzippedPage(cacheKey, readPage);
        response.type('json').set('Content-Encoding', 'gzip').send(content);
      } else {
        response.json(await readPage());
      }
    });
  });

  return router;
}
