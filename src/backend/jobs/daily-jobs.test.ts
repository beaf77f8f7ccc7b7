import { describe, expect, vi } from 'vitest';
import { pullNotifications } from '../../../tests/support/api/requests';
import { fetchTasks } from '../../../tests/support/api/task-requests';
import { spawnBackendProcess } from '../../../tests/support/backend-process';
import {
  listBlockedConnections,
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it as jobIt } from '../../../tests/support/fixtures/job-fixtures';
import { insertSchedule } from '../../../tests/support/records/maintenance-records';
import { loadConfig } from '../config/config';
import { runWithAdvisoryLock } from '../database/advisory-lock';
import { lockAsset } from '../models/asset.model';
import { startServer } from '../start-server';
import { processDailyJobs } from './daily-jobs';

const PROCESS_START_TIMEOUT_MS = 20_000;

const it = jobIt
  /** Has the database and clock of `server`, and its own connection pool. */
  .extend('secondServer', async ({ server }, { onCleanup }) => {
    const { clock, logger } = server.dependencies;
    const secondServer = await startServer(loadConfig(server.environment), {
      clock,
      logger,
    });
    onCleanup(secondServer.close);
    return secondServer;
  });

describe('two servers', () => {
  it('create one task and one digest when they run at once', async ({
    database,
    runJobs,
    secondServer,
    coordinator,
  }) => {
    await insertSchedule(database, { nextDue: '2025-08-01' });

    await Promise.all([
      runJobs('2025-08-20'),
      processDailyJobs(secondServer.dependencies),
    ]);

    expect(await fetchTasks(coordinator)).toHaveLength(1);
    expect(await pullNotifications(coordinator)).toMatchObject([
      { kind: 'overdue' },
    ]);
  });

  it('run one after the other', async ({ database, secondServer }) => {
    const { run, blockedIds } = await runWithAdvisoryLock(
      database,
      'dailyJobs',
      async () => ({
        run: await runUntilBlocked(
          database,
          processDailyJobs(secondServer.dependencies),
        ),
        blockedIds: await listBlockedConnections(database),
      }),
    );
    await run.result;

    expect(blockedIds).toHaveLength(1);
  });

  it("are not blocked by each other's failed run", async ({
    database,
    secondServer,
  }) => {
    await expect(
      runWithAdvisoryLock(database, 'dailyJobs', () =>
        Promise.reject(new Error('injected fault')),
      ),
    ).rejects.toThrow('injected fault');

    await runUntilBlocked(
      database,
      processDailyJobs(secondServer.dependencies),
    );

    expect(await listBlockedConnections(database)).toEqual([]);
  });
});

it('commits each task before it starts the next', async ({
  database,
  runJobs,
  admin,
}) => {
  await insertSchedule(database, { nextDue: '2025-08-30' });
  const { assetId } = await insertSchedule(database, { nextDue: '2025-08-31' });
  const blockingTransaction = await openTransaction(database);
  await lockAsset(blockingTransaction, assetId);

  const run = await runUntilBlocked(database, runJobs('2025-08-20'));
  const committedTasks = await fetchTasks(admin);
  await blockingTransaction.commit().execute();
  await run.result;

  expect(committedTasks).toMatchObject([{ dueDate: '2025-08-30' }]);
});

describe.each(['UTC', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'in a process whose time zone is %s',
  timeZone => {
    it.for([
      ['2025-08-16T14:29:59.000Z', '2025-08-16'],
      ['2025-08-16T14:30:00.000Z', '2025-08-17'],
    ] as const)(
      "at %s, uses Darwin's date %s",
      async ([now, today], { server }) => {
        vi.stubEnv('TZ', timeZone);
        server.clock.setTime(now);

        expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
        expect(await processDailyJobs(server.dependencies)).toMatchObject({
          today,
        });
      },
    );
  },
);

it('finishes the start-up run before the server process exits on SIGTERM', async ({
  server,
  database,
  admin,
}) => {
  const { assetId } = await insertSchedule(database);
  const blockingTransaction = await openTransaction(database);
  await lockAsset(blockingTransaction, assetId);
  const { child, output, result } = spawnBackendProcess(
    'server.ts',
    server.environment,
  );
  await expect
    .poll(() => listBlockedConnections(database), {
      timeout: PROCESS_START_TIMEOUT_MS,
    })
    .toHaveLength(1);

  child.kill('SIGTERM');
  await expect.poll(() => output.stdout).toContain('server stopping');
  await blockingTransaction.commit().execute();

  expect(await result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('daily jobs finished'),
  });
  expect(await fetchTasks(admin)).toHaveLength(1);
});
