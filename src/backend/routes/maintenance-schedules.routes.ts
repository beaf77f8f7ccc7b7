import {
  idParamsSchema,
  listQuerySchema,
  scheduleInputSchema,
  schedulePatchSchema,
} from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import {
  createSchedule,
  editSchedule,
  getSchedule,
  listSchedules,
} from '../services/maintenance-schedule.service';
import { sendCreateResult } from './send-create-result';

export function createSchedulesRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageSchedules');

  router.get('/', async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    response.json(
      await listSchedules(dependencies, getActor(response), cursor),
    );
  });

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getSchedule(dependencies, getActor(response), id));
  });

  router.post('/', requireManager, async (request, response) => {
    const input = scheduleInputSchema.parse(request.body);
    const result = await createSchedule(
      dependencies,
      getActor(response),
      input,
    );
    sendCreateResult(response, result);
  });

  router.patch('/:id', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = schedulePatchSchema.parse(request.body);
    response.json(await editSchedule(dependencies, id, patch));
  });

  return router;
}
