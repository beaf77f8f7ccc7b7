import { idParamsSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requirePermission } from '../middleware/authentication.middleware';
import { getEventAnalysis } from '../services/analysis.service';

export function createAnalysisRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get(
    '/:id/analysis',
    requirePermission('analyseEvents'),
    async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      response.json(await getEventAnalysis(dependencies, id));
    },
  );

  return router;
}
