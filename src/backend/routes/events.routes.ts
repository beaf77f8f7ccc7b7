import {
  eventInputSchema,
  eventPatchSchema,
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
  closeEvent,
  createEvent,
  editEvent,
  getEvent,
  listEvents,
  reopenEvent,
} from '../services/event.service';
import { sendCreateResult } from './send-create-result';

export function createEventsRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageEvents');

  router.get('/', async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    response.json(await listEvents(dependencies, cursor));
  });

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getEvent(dependencies, id));
  });

  router.post('/', requireManager, async (request, response) => {
    const input = eventInputSchema.parse(request.body);
    const result = await createEvent(dependencies, getActor(response), input);
    sendCreateResult(response, result);
  });

  router.patch('/:id', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = eventPatchSchema.parse(request.body);
    response.json(await editEvent(dependencies, id, patch));
  });

  router.post('/:id/close', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await closeEvent(dependencies, id));
  });

  router.post('/:id/reopen', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await reopenEvent(dependencies, id));
  });

  return router;
}
