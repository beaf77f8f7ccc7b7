import { describe, expect } from 'vitest';
import { fetchTasks } from '../../../tests/support/api/task-requests';
import { spawnBackendProcess } from '../../../tests/support/backend-process';
import { it } from '../../../tests/support/fixtures/task-fixtures';
import { insertSchedule } from '../../../tests/support/records/maintenance-records';

describe('process-daily-jobs', () => {
  it('runs the jobs once and exits with 0', async ({
    server,
    database,
    admin,
  }) => {
    const schedule = await insertSchedule(database);

    const { result } = spawnBackendProcess(
      'cli/process-daily-jobs.ts',
      server.environment,
    );

    expect(await result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Maintenance tasks created: 1\n'),
    });
    expect(await fetchTasks(admin)).toMatchObject([
      { scheduleId: schedule.id },
    ]);
  });
});
