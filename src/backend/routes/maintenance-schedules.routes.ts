import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createSchedulesRouter(_dependencies: Dependencies): Router {
  return Router();
}
