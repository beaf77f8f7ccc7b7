import {
  assessmentInputSchema,
  idParamsSchema,
  voidInputSchema,
} from '@standfast/domain';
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
  voidAssessment,
} from '../services/assessment.service';
import { markAssessmentReviewed } from '../services/recommendation.service';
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

  router.post(
    '/:id/void',
    requirePermission('voidAssessments'),
    async (request, response) => {
      const result = await voidAssessment(
        dependencies,
        getActor(response),
        idParamsSchema.parse(request.params).id,
        voidInputSchema.parse(request.body),
      );
      response.json(result);
    },
  );

  router.post(
    '/:id/review',
    requirePermission('manageTasks'),
    async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      response.json(await markAssessmentReviewed(dependencies, id));
    },
  );

  return router;
}
