import { readNotificationsInputSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication.middleware';
import { markNotificationsRead } from '../services/inbox.service';

export function createNotificationsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/read', async (request, response) => {
    const { ids } = readNotificationsInputSchema.parse(request.body);
    const notifications = await markNotificationsRead(
      dependencies,
      getActor(response),
      ids,
    );
    response.json({ notifications });
  });

  return router;
}
