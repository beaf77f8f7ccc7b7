import {
  TASK_HISTORY_RETENTION_DAYS,
  type ChangePage,
  type User,
} from '@standfast/domain';
import dayjs from 'dayjs';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  getSnapshotFingerprint,
  listSnapshotRecords,
} from '../models/contractor-snapshot.model';
import type { ChangeCursor } from './change-cursor';
import { createPage } from './change-page';

/** Returns every record that `reader` can see, or none while `cursor.fingerprint` still matches. */
export function readSnapshotPage(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
): Promise<ChangePage> {
  const historyStart = dayjs(dependencies.clock.now())
    .subtract(TASK_HISTORY_RETENTION_DAYS, 'day')
    .toISOString();
  const scope = { reader, historyStart };

  return runInSnapshot(dependencies.database, async snapshot => {
    const fingerprint = await getSnapshotFingerprint(snapshot, scope);
    if (fingerprint === cursor.fingerprint) {
      return createPage(dependencies, {}, cursor);
    }
    const records = await listSnapshotRecords(snapshot, scope);
    return {
      ...createPage(dependencies, records, { ...cursor, fingerprint }),
      isSnapshot: true,
    };
  });
}
