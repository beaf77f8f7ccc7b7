import {
  idParamsSchema,
  lessonInputSchema,
  lessonListQuerySchema,
  lessonPatchSchema,
} from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import {
  createLesson,
  editLesson,
  getLesson,
  listLessons,
} from '../services/lesson.service';
import { sendCreateResult } from './send-create-result';

export function createLessonsRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireAnalyst = requirePermission('analyseEvents');

  router.get('/', requireAnalyst, async (request, response) => {
    const query = lessonListQuerySchema.parse(request.query);
    response.json(await listLessons(dependencies, query));
  });

  router.get('/:id', requireAnalyst, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getLesson(dependencies, id));
  });

  router.post('/', requireAnalyst, async (request, response) => {
    const input = lessonInputSchema.parse(request.body);
    const result = await createLesson(dependencies, getActor(response), input);
    sendCreateResult(response, result);
  });

  router.patch('/:id', requireAnalyst, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = lessonPatchSchema.parse(request.body);
    response.json(await editLesson(dependencies, id, patch));
  });

  return router;
}
