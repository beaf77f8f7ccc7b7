import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createLessonsRouter(_dependencies: Dependencies): Router {
  return Router();
}
