import { Cron } from 'croner';
import type { Logger } from 'pino';
import type { DailyJobsResult } from './daily-jobs';

/** 06:00 each day, so that the notifications arrive before work starts and not at midnight. */
const CRON_PATTERN = '0 6 * * *';
const RETRY_DELAY_MS = 5 * 60 * 1000;

export interface JobScheduler {
  /** Prevents further runs, and resolves when the current one has finished. */
  stop: () => Promise<void>;
}

/** Calls `runJobs` now, each day in `timeZone`, and again after every failure. */
export function scheduleDailyJobs(
  runJobs: () => Promise<DailyJobsResult>,
  { timeZone, logger }: { timeZone: string; logger: Logger },
): JobScheduler {
  let lastRun = Promise.resolve();
  let retryTimer: NodeJS.Timeout | undefined;

  async function attemptRun(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      logger.info(await runJobs(), 'daily jobs finished');
    } catch (error) {
      logger.error(
        { err: error, retryDelayMs: RETRY_DELAY_MS },
        'daily jobs failed',
      );
      retryTimer = setTimeout(enqueueRun, RETRY_DELAY_MS);
    }
  }

  function enqueueRun(): void {
    lastRun = lastRun.then(attemptRun);
  }

  const cron = new Cron(CRON_PATTERN, { timezone: timeZone }, enqueueRun);
  enqueueRun();

  return {
    async stop() {
      cron.stop();
      await lastRun;
      clearTimeout(retryTimer);
    },
  };
}
