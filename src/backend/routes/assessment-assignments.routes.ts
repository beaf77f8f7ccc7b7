import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createAssignmentsRouter(_dependencies: Dependencies): Router {
  return Router();
}
