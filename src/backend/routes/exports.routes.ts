import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createExportsRouter(_dependencies: Dependencies): Router {
  return Router();
}
