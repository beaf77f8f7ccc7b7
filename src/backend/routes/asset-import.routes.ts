import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createAssetImportRouter(_dependencies: Dependencies): Router {
  return Router();
}
