import type { CalendarDate } from '@standfast/domain';
import { processDailyJobs } from '../../src/backend/jobs/daily-jobs';
import { it as taskIt } from './api-task-fixtures';
import { getDarwinTime } from './maintenance-records';

export const it = taskIt
  /** Sets the server's clock to 06:00 on `date`, and runs the daily jobs. */
  .extend('runJobs', ({ server }) => {
    return (date: CalendarDate) => {
      server.clock.setTime(getDarwinTime(date, '06:00'));
      return processDailyJobs(server.dependencies);
    };
  });
