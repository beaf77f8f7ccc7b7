import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createAnalysisRouter(_dependencies: Dependencies): Router {
  return Router();
}
