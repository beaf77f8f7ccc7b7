import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as requestHttp } from 'node:http';
import supertest from 'supertest';
import { describe, expect } from 'vitest';
import {
  spawnBackendProcess,
  waitForServerUrl,
} from '../../tests/support/backend-process';
import {
  openTransaction,
  runUntilBlocked,
} from '../../tests/support/database/locks';
import { it } from '../../tests/support/fixtures/api-fixtures';
import { createJpeg } from '../../tests/support/images';
import { listPhotoFiles } from '../../tests/support/server-data';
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
    const blockingTransaction = await openTransaction(database);
    await lockEventForUpdate(blockingTransaction, event.id);
    const request = await runUntilBlocked(
      database,
      supertest(url)
        .post(`/events/${event.id}/close`)
        .auth(admin.accessToken, { type: 'bearer' }),
    );

    child.kill('SIGTERM');
    await expect.poll(() => output.stdout).toContain('server stopping');
    await blockingTransaction.commit().execute();

    expect((await request.result).status).toBe(200);
    expect((await result).exitCode).toBe(0);
  });

  it('stores a photo whose upload is incomplete at SIGTERM', async ({
    server,
    assessor,
    assessment,
  }) => {
    const backendProcess = spawnBackendProcess('server.ts', server.environment);
    const { child, output, result } = backendProcess;
    const id = randomUUID();
    const jpeg = await createJpeg();
    const fields = {
      id,
      ownerType: 'assessment',
      ownerId: assessment.id,
      width: '800',
      height: '600',
      takenAt: assessment.capturedAt,
    };
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.set(name, value));
    form.set('file', new Blob([jpeg]));
    const content = new Response(form);
    const body = Buffer.from(await content.arrayBuffer());
    const request = requestHttp(
      `${await waitForServerUrl(backendProcess)}/photos`,
      {
        method: 'POST',
        headers: {
          ...Object.fromEntries(content.headers),
          Authorization: `Bearer ${assessor.accessToken}`,
        },
      },
    );
    request.write(body.subarray(0, -100));
    await expect.poll(() => listPhotoFiles(server)).toHaveLength(1);

    child.kill('SIGTERM');
    await expect.poll(() => output.stdout).toContain('server stopping');
    const [response] = await once(request.end(body.subarray(-100)), 'response');

    expect(response.resume().statusCode).toBe(201);
    expect((await result).exitCode).toBe(0);
    await assessor.get(`/photos/${id}`).expect(200, jpeg);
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
