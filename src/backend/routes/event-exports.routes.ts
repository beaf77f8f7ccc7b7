import {
  assessmentExportFilterSchema,
  idParamsSchema,
  taskExportFilterSchema,
} from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requirePermission } from '../middleware/authentication.middleware';
import {
  exportAssessments,
  exportLessons,
  exportTasks,
} from '../services/export.service';
import { sendCsvFile } from './send-csv-file';

export function createEventExportsRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireAnalyst = requirePermission('analyseEvents');

  router.get(
    '/:id/exports/assessments.csv',
    requireAnalyst,
    async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      const filter = assessmentExportFilterSchema.parse(request.query);
      sendCsvFile(response, await exportAssessments(dependencies, id, filter));
    },
  );

  router.get(
    '/:id/exports/tasks.csv',
    requireAnalyst,
    async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      const filter = taskExportFilterSchema.parse(request.query);
      sendCsvFile(response, await exportTasks(dependencies, id, filter));
    },
  );

  router.get(
    '/:id/exports/lessons.csv',
    requireAnalyst,
    async (request, response) => {
      const { id } = idParamsSchema.parse(request.params);
      sendCsvFile(response, await exportLessons(dependencies, id));
    },
  );

  return router;
}
