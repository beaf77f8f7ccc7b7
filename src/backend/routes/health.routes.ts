import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { checkHealth } from '../services/health.service';

export function createHealthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    await checkHealth(dependencies);
    response.json({ status: 'ok' });
  });

  return router;
}
