import { assessmentInputSchema, idParamsSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import { getRequestTimes } from '../middleware/request-times.middleware';
import {
  createAssessment,
  getAssessment,
} from '../services/assessment.service';
import { sendCreateResult } from './send-create-result';

export function createAssessmentsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getAssessment(dependencies, getActor(response), id));
  });

  router.post(
    '/',
    requirePermission('createAssessments'),
    async (request, response) => {
      const result = await createAssessment(
        dependencies,
        getActor(response),
        assessmentInputSchema.parse(request.body),
        getRequestTimes(request, response),
      );
      sendCreateResult(response, result);
    },
  );

  return router;
}
