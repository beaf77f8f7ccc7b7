import { assignmentInputSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import { assignAssets } from '../services/assessment-assignment.service';
import { sendCreateResult } from './send-create-result';

export function createAssignmentsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post(
    '/',
    requirePermission('manageAssignments'),
    async (request, response) => {
      const input = assignmentInputSchema.parse(request.body);
      const result = await assignAssets(
        dependencies,
        getActor(response),
        input,
      );
      sendCreateResult(response, result);
    },
  );

  return router;
}
