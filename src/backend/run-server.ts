import type { AppConfig } from './config/config';
import type { DependencyOptions } from './create-dependencies';
import { processDailyJobs } from './jobs/daily-jobs';
import { scheduleDailyJobs } from './jobs/job-scheduler';
import { startServer } from './start-server';

/** Serves requests and runs the daily jobs until the process receives SIGTERM or SIGINT. */
export async function runServer(
  config: AppConfig,
  options?: DependencyOptions,
): Promise<void> {
  const { url, dependencies, close } = await startServer(config, options);
  const { logger } = dependencies;
  // The listeners stay registered, so a repeated signal does not abort the shutdown.
  const stopSignal = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ url }, 'server listening');
  const scheduler = scheduleDailyJobs(() => processDailyJobs(dependencies), {
    timeZone: config.territory.timeZone,
    logger,
  });

  await stopSignal;
  logger.info('server stopping');
  await scheduler.stop();
  await close();
}
