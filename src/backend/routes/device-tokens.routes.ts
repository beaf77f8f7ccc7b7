import { deviceTokenSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication.middleware';
import { registerDeviceToken } from '../services/device-token.service';

export function createDeviceTokensRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const deviceToken = deviceTokenSchema.parse(request.body);
    await registerDeviceToken(dependencies, getActor(response), deviceToken);
    response.json(deviceToken);
  });

  return router;
}
