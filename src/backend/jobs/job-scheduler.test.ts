import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, getDarwinTime, MINUTE_MS } from '../../../tests/support/time';
import { createLogger } from '../logger';
import { scheduleDailyJobs, type JobScheduler } from './job-scheduler';

const RESULT = { today: '2025-08-20', createdTaskCount: 0, sentDigestCount: 0 };

describe('scheduleDailyJobs', () => {
  let logLines: string[];
  let runTimes: Date[];

  /** The first `failureCount` runs reject. */
  function createScheduler(failureCount = 0): JobScheduler {
    return scheduleDailyJobs(
      async () => {
        runTimes.push(new Date());
        if (runTimes.length <= failureCount) {
          throw new Error('injected fault');
        }
        return RESULT;
      },
      {
        timeZone: 'Australia/Darwin',
        logger: createLogger({ write: line => logLines.push(line) }),
      },
    );
  }

  beforeEach(() => {
    logLines = [];
    runTimes = [];
    vi.useFakeTimers({ now: getDarwinTime('2025-08-20', '15:00') });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it("runs at start-up and at 06:00 each day in the territory's zone", async () => {
    createScheduler();

    await vi.advanceTimersByTimeAsync(2 * DAY_MS);

    expect(runTimes).toEqual([
      getDarwinTime('2025-08-20', '15:00'),
      getDarwinTime('2025-08-21', '06:00'),
      getDarwinTime('2025-08-22', '06:00'),
    ]);
  });

  it('retries every 5 minutes until a run succeeds', async () => {
    createScheduler(2);

    await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(runTimes).toEqual([
      getDarwinTime('2025-08-20', '15:00'),
      getDarwinTime('2025-08-20', '15:05'),
      getDarwinTime('2025-08-20', '15:10'),
    ]);
  });

  it('logs the error of a failed run', async () => {
    await createScheduler(1).stop();

    expect(logLines.map(line => JSON.parse(line))).toMatchObject([
      { msg: 'daily jobs failed', err: { message: 'injected fault' } },
    ]);
  });

  it('neither retries nor runs again once it is stopped', async () => {
    await createScheduler(1).stop();

    await vi.advanceTimersByTimeAsync(DAY_MS);

    expect(runTimes).toHaveLength(1);
  });
});
