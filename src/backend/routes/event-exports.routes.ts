import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createEventExportsRouter(_dependencies: Dependencies): Router {
  return Router();
}
