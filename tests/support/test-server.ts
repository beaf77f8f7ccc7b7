import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino, type Logger } from 'pino';
import {
  createRecordingPushGateway,
  type RecordingPushGateway,
} from '../../dev/backend/recording-push-gateway';
import { loadConfig, type Environment } from '../../src/backend/config/config';
import {
  startServer,
  type RunningServer,
} from '../../src/backend/start-server';
import { createTestDatabase } from './database/test-database';
import { FakeServerClock } from './fake-server-clock';

export interface TestServer extends RunningServer {
  clock: FakeServerClock;
  pushGateway: RecordingPushGateway;
  /** The server's settings, for running a command against the same database. */
  environment: Environment;
  /** Starts again on the same data, with a new `url` and new `dependencies`. */
  restart: () => Promise<void>;
}

export interface TestServerOptions {
  environment?: Environment;
  logger?: Logger;
  /** The host and port of a proxy through which the server reaches PostgreSQL. */
  databaseHost?: string;
}

/** Starts the real server on a free loopback port. `close` deletes its database and photos. */
export async function createTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'standfast-test-'));
  const databaseUrl = new URL(testDatabase.url);
  databaseUrl.host = options.databaseHost ?? databaseUrl.host;
  const environment = {
    DATABASE_URL: databaseUrl.href,
    TOKEN_SECRET: 'test-token-secret-of-at-least-32-characters',
    PUBLIC_URL: 'https://standfast.test',
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    ...options.environment,
  };
  const clock = new FakeServerClock();
  const logger = options.logger ?? pino({ level: 'error' });
  const pushGateway = createRecordingPushGateway(logger);

  async function deleteData(): Promise<void> {
    await testDatabase.drop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  function startInstance(): Promise<RunningServer> {
    return startServer(loadConfig(environment), {
      clock,
      logger,
      wrapPushGateway: pushGateway.wrapGateway,
    });
  }

  try {
    let instance = await startInstance();
    const server: TestServer = {
      ...instance,
      clock,
      pushGateway,
      environment,
      async restart() {
        await instance.close();
        instance = await startInstance();
        Object.assign(server, instance, { close: server.close });
      },
      close: () => instance.close().finally(deleteData),
    };
    return server;
  } catch (error) {
    await deleteData();
    throw error;
  }
}
