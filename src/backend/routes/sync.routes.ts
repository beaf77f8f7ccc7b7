import { changeQuerySchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication.middleware';
import { getChangePage } from '../services/change-feed.service';

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/changes', async (request, response) => {
    const { since } = changeQuerySchema.parse(request.query);
    response.json(await getChangePage(dependencies, getActor(response), since));
  });

  return router;
}
