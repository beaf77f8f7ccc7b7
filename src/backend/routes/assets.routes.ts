import {
  assetInputSchema,
  assetPatchSchema,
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
  createAsset,
  editAsset,
  getAsset,
  listAssets,
} from '../services/asset.service';
import { sendCreateResult } from './send-create-result';

export function createAssetsRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageAssets');

  router.get('/', async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    response.json(await listAssets(dependencies, getActor(response), cursor));
  });

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getAsset(dependencies, getActor(response), id));
  });

  router.post('/', requireManager, async (request, response) => {
    const input = assetInputSchema.parse(request.body);
    const result = await createAsset(dependencies, getActor(response), input);
    sendCreateResult(response, result);
  });

  router.patch('/:id', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = assetPatchSchema.parse(request.body);
    response.json(await editAsset(dependencies, id, patch));
  });

  return router;
}
