import type { CalendarDate } from '@standfast/domain';
import { runWithAdvisoryLock } from '../database/advisory-lock';
import type { Dependencies } from '../dependencies';
import { getToday } from '../territory';
import { sendAllocationNotifications } from './allocation-notifications';
import { createMaintenanceTasks } from './maintenance-tasks';
import { sendOverdueDigests } from './overdue-digests';

export interface DailyJobsResult {
  today: CalendarDate;
  createdTaskCount: number;
  sentDigestCount: number;
}

/** Idempotent. After a failure, the next call does the remaining work. */
export function processDailyJobs(
  dependencies: Dependencies,
): Promise<DailyJobsResult> {
  return runWithAdvisoryLock(dependencies.database, 'dailyJobs', async () => {
    const today = getToday(dependencies);
    const createdTaskCount = await createMaintenanceTasks(dependencies, today);
    await sendAllocationNotifications(dependencies);
    // Last, because the task for a missed interval is overdue when it is created.
    const sentDigestCount = await sendOverdueDigests(dependencies, today);
    return { today, createdTaskCount, sentDigestCount };
  });
}
