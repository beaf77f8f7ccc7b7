import { taskUpdateInputSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication.middleware';
import { getRequestTimes } from '../middleware/request-times.middleware';
import { createTaskUpdate } from '../services/task-update.service';
import { sendCreateResult } from './send-create-result';

export function createTaskUpdatesRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const result = await createTaskUpdate(
      dependencies,
      getActor(response),
      taskUpdateInputSchema.parse(request.body),
      getRequestTimes(request, response),
    );
    sendCreateResult(response, result);
  });

  return router;
}
