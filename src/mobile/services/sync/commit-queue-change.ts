import type { LocalDatabase } from '../../database/tables';
import type { UserSession } from '../session/user-session';

/** Runs `changeQueue` in one transaction, then reloads the screens and starts a sync. */
export async function commitQueueChange(
  session: UserSession,
  changeQueue: (transaction: LocalDatabase) => Promise<void>,
): Promise<void> {
  await session.database.transaction().execute(changeQueue);
  session.notifyDataChange();
  void session.syncEngine.requestSync();
}
