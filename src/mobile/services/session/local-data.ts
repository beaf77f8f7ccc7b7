import { listAssessmentDrafts } from '../../database/assessment-drafts';
import { deleteDownloadedData } from '../../database/downloaded-data';
import {
  getDatabaseFileName,
  openUserDatabase,
} from '../../database/open-database';
import { listQueueItems } from '../../database/queue';
import { UNSENT_STATUSES } from '../../database/queue-item';
import { listTaskDrafts } from '../../database/task-drafts';
import { deleteCachedPhotos, deleteUserPhotos } from '../photos/photo-files';
import type { SessionResources } from './session-resources';

/** The number of queued items, failed items and drafts: work that exists only on this phone. */
export async function countUnsentWork({
  database,
}: Pick<SessionResources, 'database'>): Promise<number> {
  const items = await listQueueItems(database, { statuses: UNSENT_STATUSES });
  const drafts = await listAssessmentDrafts(database);
  const taskDrafts = await listTaskDrafts(database);
  return items.length + drafts.length + taskDrafts.length;
}

/**
 * Deletes nothing while the user has unsent work. Otherwise deletes all but the retained
 * items and their photos, which a restored server may need. The session must be closed.
 */
export async function pruneLocalData(session: SessionResources): Promise<void> {
  const { sqlDriver } = session.device;
  const database = await openUserDatabase(sqlDriver, session.userId);
  try {
    if ((await countUnsentWork({ database })) > 0) {
      return;
    }
    await deleteCachedPhotos(session);
    const retainedItems = await listQueueItems(database, {});
    if (retainedItems.length > 0) {
      await deleteDownloadedData(database);
      return;
    }
  } finally {
    await database.destroy();
  }
  await sqlDriver.deleteDatabase(getDatabaseFileName(session.userId));
  await deleteUserPhotos(session);
}
