import {
  getDefaultRegisterName,
  importOptionsSchema,
  importQuerySchema,
  type ImportOptions,
} from '@standfast/domain';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../api-error';
import type { Dependencies } from '../dependencies';
import { createImportTemplate } from '../import/template';
import {
  getActor,
  requirePermission,
} from '../middleware/authentication.middleware';
import { getUploadedFile } from '../middleware/multipart';
import { receiveSpreadsheetUpload } from '../middleware/spreadsheet-upload.middleware';
import {
  importAssets,
  readImportLayout,
} from '../services/asset-import.service';
import { sendCsvFile } from './send-csv-file';

const formFieldsSchema = z.record(z.string(), z.string());

function parseMappingJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw ApiError.fromFields('invalid_input', {
      columnMapping: 'must be a JSON object, such as {"name":"Site"}',
    });
  }
}

/** An empty form field counts as omitted. */
function parseOptions(body: unknown, fileName: string): ImportOptions {
  const fields = formFieldsSchema.parse(body);
  return importOptionsSchema.parse({
    registerName: fields.registerName || getDefaultRegisterName(fileName),
    defaultCategory: fields.defaultCategory || undefined,
    defaultCriticality: fields.defaultCriticality || undefined,
    columnMapping: parseMappingJson(fields.columnMapping || '{}'),
  });
}

export function createAssetImportRouter(dependencies: Dependencies): Router {
  const router = Router();
  const requireManager = requirePermission('manageAssets');
  const receiveUpload = receiveSpreadsheetUpload();

  router.get('/import/template.csv', requireManager, (_request, response) => {
    const { bounds } = dependencies.config.territory;
    sendCsvFile(response, createImportTemplate(bounds));
  });

  router.post(
    '/import/layout',
    requireManager,
    receiveUpload,
    async (request, response) => {
      const { buffer } = getUploadedFile(request);
      response.json(await readImportLayout(dependencies, buffer));
    },
  );

  router.post(
    '/import',
    requireManager,
    receiveUpload,
    async (request, response) => {
      const { buffer, originalname } = getUploadedFile(request);
      const result = await importAssets(dependencies, {
        content: buffer,
        options: parseOptions(request.body, originalname),
        isDryRun: importQuerySchema.parse(request.query).dryRun,
        authorId: getActor(response).id,
      });
      response.json(result);
    },
  );

  return router;
}
