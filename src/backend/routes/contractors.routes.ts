import {
  contractorInputSchema,
  contractorPatchSchema,
  idParamsSchema,
  listQuerySchema,
} from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import {
  createContractor,
  editContractor,
  getContractor,
  listContractors,
} from '../services/contractor.service';
import { sendCreateResult } from './send-create-result';

export function createContractorsRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageContractors');

  router.get('/', async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    response.json(
      await listContractors(dependencies, getActor(response), cursor),
    );
  });

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getContractor(dependencies, getActor(response), id));
  });

  router.post('/', requireManager, async (request, response) => {
    const input = contractorInputSchema.parse(request.body);
    const result = await createContractor(
      dependencies,
      getActor(response),
      input,
    );
    sendCreateResult(response, result);
  });

  router.patch('/:id', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = contractorPatchSchema.parse(request.body);
    response.json(await editContractor(dependencies, id, patch));
  });

  return router;
}
