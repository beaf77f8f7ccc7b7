import { assetExportFilterSchema } from '@standfast/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requirePermission } from '../middleware/authentication.middleware';
import { exportAssets } from '../services/export.service';
import { sendCsvFile } from './send-csv-file';

export function createExportsRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireAnalyst = requirePermission('analyseEvents');

  router.get('/assets.csv', requireAnalyst, async (request, response) => {
    const filter = assetExportFilterSchema.parse(request.query);
    sendCsvFile(response, await exportAssets(dependencies, filter));
  });

  return router;
}
