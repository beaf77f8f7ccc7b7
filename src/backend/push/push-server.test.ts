import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { SignedInClient } from '../../../tests/support/api/requests';
import { changeStatus } from '../../../tests/support/api/task-requests';
import {
  spawnBackendProcess,
  waitForServerUrl,
} from '../../../tests/support/backend-process';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import type { TestServer } from '../../../tests/support/test-server';
import { HOUR_MS } from '../../../tests/support/time';
import { createApp } from '../app';
import { startHttpServer } from '../http-server';
import { updateUser } from '../models/user.model';
import { publishRecipients, PUSH_APPLICATION_NAME } from './push-channel';
import type { PushTimings } from './push-connection';
import { startPushServer } from './push-server';

const SHORT_DELAY_MS = 500;

async function openSocket(serverUrl: string, options?: ClientOptions) {
  const socket = new WebSocket(`${serverUrl}/push`, options);
  onTestFinished(() => socket.terminate());
  const messageTypes: string[] = [];
  socket.on('message', data =>
    messageTypes.push(JSON.parse(String(data)).type),
  );
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, messageTypes, closeCode };
}

async function openAuthenticatedSocket(
  serverUrl: string,
  { accessToken }: SignedInClient,
  options?: ClientOptions,
) {
  const connection = await openSocket(serverUrl, options);
  connection.socket.send(JSON.stringify({ accessToken }));
  await once(connection.socket, 'message');
  return connection;
}

/** Returns the URL of another push server, on which only the timers in `timings` fire during a test. */
async function startTimedServer(
  { dependencies }: TestServer,
  timings: Partial<PushTimings>,
): Promise<string> {
  const pushServer = await startPushServer(dependencies, {
    authenticationTimeoutMs: HOUR_MS,
    heartbeatIntervalMs: HOUR_MS,
    ...timings,
  });
  const httpServer = await startHttpServer(
    createApp(dependencies),
    dependencies.config,
    { path: '/push', listener: pushServer.handleUpgrade },
  );
  onTestFinished(() => pushServer.close().then(httpServer.close));
  return httpServer.url;
}

const it = baseIt.extend('secondProcess', async ({ server }) => {
  const backendProcess = spawnBackendProcess('server.ts', server.environment);
  return { ...backendProcess, url: await waitForServerUrl(backendProcess) };
});

describe('push delivery', () => {
  it('reaches a socket on another server process', async ({
    secondProcess,
    admin,
    contractorLead,
    draft,
  }) => {
    const { messageTypes } = await openAuthenticatedSocket(
      secondProcess.url,
      contractorLead,
    );

    await changeStatus(admin, draft, 'allocated', {
      contractorId: contractorLead.user.contractorId,
    });

    await expect.poll(() => messageTypes).toEqual(['ready', 'notification']);
  });

  it('reaches only the recipients', async ({
    server,
    database,
    admin,
    assessor,
  }) => {
    const other = await openAuthenticatedSocket(server.url, assessor);
    const recipient = await openAuthenticatedSocket(server.url, admin);

    await publishRecipients(database, [admin.user.id]);

    await expect.poll(() => recipient.messageTypes).toContain('notification');
    // The pong follows any message that the server has already sent.
    other.socket.ping();
    await once(other.socket, 'pong');
    expect(other.messageTypes).toEqual(['ready']);
  });

  it('reaches more recipients than fit in one NOTIFY payload', async ({
    server,
    database,
    admin,
  }) => {
    const { messageTypes } = await openAuthenticatedSocket(server.url, admin);
    const otherIds = Array.from({ length: 500 }, () => randomUUID());

    await publishRecipients(database, [...otherIds, admin.user.id]);

    await expect.poll(() => messageTypes).toEqual(['ready', 'notification']);
  });

  it('alerts every socket and resumes after the database connection is lost', async ({
    server,
    database,
    admin,
  }) => {
    const { messageTypes } = await openAuthenticatedSocket(server.url, admin);

    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${PUSH_APPLICATION_NAME}
    `.execute(database);
    await expect.poll(() => messageTypes).toEqual(['ready', 'notification']);
    await publishRecipients(database, [admin.user.id]);

    await expect.poll(() => messageTypes).toHaveLength(3);
  });
});

describe('a push socket', () => {
  it.for([
    [4401, 'an invalid token', '{"accessToken":"invalid"}'],
    [4401, 'malformed JSON', '{'],
    [1009, 'an oversized message', 'x'.repeat(4096)],
  ] as const)(
    'closes with %i after %s',
    async ([expectedCode, , message], { server }) => {
      const { socket, closeCode } = await openSocket(server.url);

      socket.send(message);

      expect(await closeCode).toBe(expectedCode);
    },
  );

  it('closes with 4401 after the authentication timeout', async ({
    server,
  }) => {
    const url = await startTimedServer(server, {
      authenticationTimeoutMs: SHORT_DELAY_MS,
    });

    const { closeCode } = await openSocket(url);

    expect(await closeCode).toBe(4401);
  });

  it('closes with 4401 after its user is disabled', async ({
    server,
    database,
    assessor,
  }) => {
    const url = await startTimedServer(server, {
      heartbeatIntervalMs: SHORT_DELAY_MS,
    });
    const { closeCode } = await openAuthenticatedSocket(url, assessor);

    await updateUser(database, assessor.user.id, { active: false });

    expect(await closeCode).toBe(4401);
  });

  it('is terminated when it does not answer a ping', async ({
    server,
    assessor,
  }) => {
    const url = await startTimedServer(server, {
      heartbeatIntervalMs: SHORT_DELAY_MS,
    });
    const { closeCode } = await openAuthenticatedSocket(url, assessor, {
      autoPong: false,
    });

    expect(await closeCode).toBe(1006);
  });

  it('closes with 1001 and lets the process exit on SIGTERM', async ({
    secondProcess,
    assessor,
  }) => {
    const { closeCode } = await openAuthenticatedSocket(
      secondProcess.url,
      assessor,
    );

    secondProcess.child.kill('SIGTERM');

    expect(await closeCode).toBe(1001);
    expect((await secondProcess.result).exitCode).toBe(0);
  });

  it('is refused at another path', async ({ server }) => {
    await expect(openSocket(`${server.url}/other`)).rejects.toThrow(
      'socket hang up',
    );
  });
});
