import { PUSH_SOCKET_PATH, type Role, type User } from '@standfast/domain';
import express from 'express';
import { LOOPBACK_HOST, PREVIEW_API_PATH } from '../../../dev/addresses';
import { seedDatabase, type SeedResult } from '../../../dev/seed/seed-database';
import { insertTestLogins } from '../../../dev/seed/users';
import { createApp } from '../../../src/backend/app';
import { startHttpServer } from '../../../src/backend/http-server';
import { createTestServer, type TestServer } from '../test-server';

export interface PreviewServer extends TestServer {
  /** The origin that serves both the preview and the API. */
  previewUrl: string;
  insertTestLogins: () => Promise<Record<Role, User>>;
  /** Inserts the development seed, which includes the test logins. */
  insertSeed: () => Promise<SeedResult>;
}

export async function createPreviewServer(
  buildDirectory: string,
): Promise<PreviewServer> {
  const server = await createTestServer();
  const app = express()
    .use(PREVIEW_API_PATH, createApp(server.dependencies))
    .use(express.static(buildDirectory))
    .get('/*path', (_request, response) =>
      response.sendFile('index.html', { root: buildDirectory }),
    );
  const httpServer = await startHttpServer(
    app,
    { host: LOOPBACK_HOST, port: 0 },
    {
      path: PREVIEW_API_PATH + PUSH_SOCKET_PATH,
      listener: server.pushServer.handleUpgrade,
    },
  );

  return {
    ...server,
    previewUrl: httpServer.url,
    insertTestLogins: () => insertTestLogins(server.dependencies),
    insertSeed: () => seedDatabase(server.dependencies),
    close: () =>
      server.pushServer.close().then(httpServer.close).finally(server.close),
  };
}
