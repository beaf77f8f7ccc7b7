import {
  assigneeInputSchema,
  bulkAllocationInputSchema,
  idParamsSchema,
  listQuerySchema,
  taskInputSchema,
  taskPatchSchema,
  transitionInputSchema,
} from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import { getRequestTimes } from '../middleware/request-times.middleware';
import { allocateTasks } from '../services/bulk-allocation.service';
import { assignTask } from '../services/task-assignee.service';
import { transitionTask } from '../services/task-transition.service';
import {
  createTask,
  editTask,
  getTask,
  getTaskHistory,
  listTasks,
} from '../services/task.service';
import { sendCreateResult } from './send-create-result';

export function createTasksRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageTasks');
  const requireDispatcher = requirePermission('dispatchTasks');

  router.get('/', async (request, response) => {
    const { cursor } = listQuerySchema.parse(request.query);
    response.json(await listTasks(dependencies, getActor(response), cursor));
  });

  router.get('/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getTask(dependencies, getActor(response), id));
  });

  router.get('/:id/history', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getTaskHistory(dependencies, getActor(response), id));
  });

  router.post('/', requireManager, async (request, response) => {
    const input = taskInputSchema.parse(request.body);
    const result = await createTask(dependencies, getActor(response), input);
    sendCreateResult(response, result);
  });

  router.patch('/:id', requireManager, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = taskPatchSchema.parse(request.body);
    response.json(await editTask(dependencies, id, patch));
  });

  router.post('/allocations', requireManager, async (request, response) => {
    const result = await allocateTasks(
      dependencies,
      getActor(response),
      bulkAllocationInputSchema.parse(request.body),
      getRequestTimes(request, response),
    );
    response.json(result);
  });

  // The service checks the permission, which depends on the transition.
  router.post('/:id/transition', async (request, response) => {
    const task = await transitionTask(
      dependencies,
      getActor(response),
      idParamsSchema.parse(request.params).id,
      transitionInputSchema.parse(request.body),
      getRequestTimes(request, response),
    );
    response.json(task);
  });

  router.post('/:id/assignee', requireDispatcher, async (request, response) => {
    const task = await assignTask(
      dependencies,
      getActor(response),
      idParamsSchema.parse(request.params).id,
      assigneeInputSchema.parse(request.body),
      getRequestTimes(request, response),
    );
    response.json(task);
  });

  return router;
}
