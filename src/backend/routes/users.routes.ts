import {
  idParamsSchema,
  listQuerySchema,
  userInputSchema,
  userPatchSchema,
} from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import { editUser } from '../services/user-edit.service';
import {
  createUser,
  getUser,
  listUsers,
  reinviteUser,
} from '../services/user.service';
import { sendCreateResult } from './send-create-result';

export function createUsersRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageUsers');

  router.get('/', async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    response.json(await listUsers(dependencies, getActor(response), cursor));
  });

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getUser(dependencies, getActor(response), id));
  });

  router.post('/', requireManager, async (request, response) => {
    const input = userInputSchema.parse(request.body);
    const result = await createUser(dependencies, getActor(response), input);
    sendCreateResult(response, result);
  });

  // The service checks the permission, which depends on the user and the fields.
  router.patch('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = userPatchSchema.parse(request.body);
    response.json(await editUser(dependencies, getActor(response), id, patch));
  });

  router.post('/:id/invite', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await reinviteUser(dependencies, getActor(response), id));
  });

  return router;
}
