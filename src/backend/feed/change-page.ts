import type { ChangePage, Changes } from '@standfast/domain';
import type { Dependencies } from '../dependencies';
import { getTerritory } from '../territory';
import { encodeCursor, type ChangeCursor } from './change-cursor';

const EMPTY_CHANGES: Changes = {
  users: [],
  contractors: [],
  events: [],
  assets: [],
  assessmentAssignments: [],
  assessments: [],
  tasks: [],
  taskUpdates: [],
  photos: [],
  maintenanceSchedules: [],
  lessons: [],
  notifications: [],
};

export interface PagePlan {
  /** Plans with the same key have interchangeable pages. Null when the page cannot be shared. */
  cacheKey: string | null;
  readPage: () => Promise<ChangePage>;
}

/** Creates a delta that no other page follows. */
export function createPage(
  dependencies: Dependencies,
  changes: Partial<Changes>,
  nextCursor: ChangeCursor,
): ChangePage {
  return {
    changes: { ...EMPTY_CHANGES, ...changes },
    isSnapshot: false,
    territory: getTerritory(dependencies),
    nextCursor: encodeCursor(nextCursor),
    hasMore: false,
    remainingCount: 0,
  };
}
