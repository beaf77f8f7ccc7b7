import { listDrafts } from '../../database/assessment-drafts';
import { getDatabaseFileName } from '../../database/open-database';
import { listQueueItems } from '../../database/queue';
import { UNSENT_STATUSES } from '../../database/queue-item';
import { listTaskDrafts } from '../../database/task-drafts';
import { deleteUserPhotos } from '../photos/photo-files';
import type { SessionResources } from './session-resources';

/** The number of queued items, failed items and drafts: work that exists only on this phone. */
export async function countUnsentWork({
  database,
}: SessionResources): Promise<number> {
  const items = await listQueueItems(database, { statuses: UNSENT_STATUSES });
  const drafts = await listDrafts(database);
  const taskDrafts = await listTaskDrafts(database);
  return items.length + drafts.length + taskDrafts.length;
}

/** The session's database must be closed. */
export async function deleteLocalData(
  session: SessionResources,
): Promise<void> {
  await session.device.sqlDriver.deleteDatabase(
    getDatabaseFileName(session.userId),
  );
  await deleteUserPhotos(session);
}
