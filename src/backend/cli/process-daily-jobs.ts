import { processDailyJobs } from '../jobs/daily-jobs';
import { runServiceCommand } from './database-command';

await runServiceCommand(async dependencies => {
  const { today, createdTaskCount, sentDigestCount } =
    await processDailyJobs(dependencies);
  console.log(`Territory date: ${today}`);
  console.log(`Maintenance tasks created: ${createdTaskCount}`);
  console.log(`Overdue digests sent: ${sentDigestCount}`);
});
