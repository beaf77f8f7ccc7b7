import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Clock, Timestamp } from '@standfast/domain';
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
import { createTestDatabase } from './test-database';

/** Follows real time until it is set or advanced, and then stands still. */
export class FakeClock implements Clock {
  private fixedTimeMs: number | null = null;

  now = (): Date => new Date(this.fixedTimeMs ?? Date.now());

  setTime(time: Date | Timestamp): void {
    this.fixedTimeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.fixedTimeMs = this.now().getTime() + durationMs;
  }

  resumeRealTime(): void {
    this.fixedTimeMs = null;
  }
}

export interface TestServer extends RunningServer {
  clock: FakeClock;
  pushGateway: RecordingPushGateway;
  /** The server's settings, for running a command against the same database. */
  environment: Environment;
}

export interface TestServerOptions {
  environment?: Environment;
  logger?: Logger;
}

/** Starts the real server on a free loopback port. `close` deletes its database and photos. */
export async function createTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'standfast-test-'));
  const environment = {
    DATABASE_URL: testDatabase.url,
    TOKEN_SECRET: 'test-token-secret-of-at-least-32-characters',
    PUBLIC_URL: 'https://standfast.test',
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    ...options.environment,
  };
  const clock = new FakeClock();
  const logger = options.logger ?? pino({ level: 'error' });
  const pushGateway = createRecordingPushGateway(logger);

  async function deleteData(): Promise<void> {
    await testDatabase.drop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  try {
    const server = await startServer(loadConfig(environment), {
      clock,
      logger,
      wrapPushGateway: pushGateway.wrapGateway,
    });
    return {
      ...server,
      clock,
      pushGateway,
      environment,
      close: () => server.close().finally(deleteData),
    };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
