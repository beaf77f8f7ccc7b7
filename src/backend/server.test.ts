import supertest from 'supertest';
import { describe, expect } from 'vitest';
import { it } from '../../tests/support/api-fixtures';
import {
  spawnBackendProcess,
  waitForServerUrl,
} from '../../tests/support/backend-process';
import {
  openTransaction,
  runUntilBlocked,
} from '../../tests/support/database-locks';
import { lockEventForUpdate } from './models/event.model';

describe('the server process', () => {
  it('finishes a request in flight and exits with 0 on SIGTERM', async ({
    server,
    database,
    admin,
    event,
  }) => {
    const backendProcess = spawnBackendProcess('server.ts', server.environment);
    const { child, output, result } = backendProcess;
    const url = await waitForServerUrl(backendProcess);
    const blocker = await openTransaction(database);
    await lockEventForUpdate(blocker, event.id);
    const request = await runUntilBlocked(
      database,
      supertest(url)
        .post(`/events/${event.id}/close`)
        .auth(admin.accessToken, { type: 'bearer' }),
    );

    child.kill('SIGTERM');
    await expect.poll(() => output.stdout).toContain('server stopping');
    await blocker.commit().execute();

    expect((await request.result).status).toBe(200);
    expect((await result).exitCode).toBe(0);
  });

  it('reports invalid settings without a stack trace', async ({ server }) => {
    const { result } = spawnBackendProcess('server.ts', {
      ...server.environment,
      TOKEN_SECRET: '',
    });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: 'Invalid environment variables:\n  TOKEN_SECRET is required\n',
    });
  });

  it('exits with 1 when its port is in use', async ({ server }) => {
    const environment = {
      ...server.environment,
      PORT: new URL(server.url).port,
    };

    const { exitCode, stderr } = await spawnBackendProcess(
      'server.ts',
      environment,
    ).result;

    expect(exitCode).toBe(1);
    expect(stderr).toContain('EADDRINUSE');
  });
});
