import { PUSH_SOCKET_PATH } from '@standfast/domain';
import { createApp } from './app';
import type { AppConfig } from './config/config';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import { startHttpServer } from './http-server';
import { createLogger } from './logger';
import type { PushGateway } from './push/push-gateway';
import { startPushServer, type PushServer } from './push/push-server';
import { createSocketPushGateway } from './push/socket-push-gateway';
import { importAccessTokenKey } from './security/access-token';
import { createAttemptLimiters } from './security/attempt-limits';
import { createDiskPhotoStore } from './storage/disk-photo-store';

export interface ServerOptions extends Partial<
  Pick<Dependencies, 'clock' | 'logger'>
> {
  /** Receives the production gateway and returns the one that the services use. */
  wrapPushGateway?: (gateway: PushGateway) => PushGateway;
}

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  pushServer: PushServer;
  /** Closes the push sockets, finishes the requests in flight, then disconnects from the database. */
  close: () => Promise<void>;
}

/** Connects to the database, migrates it and listens. */
export async function startServer(
  config: AppConfig,
  {
    clock = { now: () => new Date() },
    logger = createLogger(),
    wrapPushGateway = gateway => gateway,
  }: ServerOptions = {},
): Promise<RunningServer> {
  const pool = createPool(config.databaseUrl, logger);
  const database = createDatabase(pool);
  let pushServer: PushServer | undefined;
  try {
    await migrateDatabase(database);
    const dependencies: Dependencies = {
      database,
      photoStore: await createDiskPhotoStore(config.photoDirectory),
      pushGateway: wrapPushGateway(createSocketPushGateway(database)),
      clock,
      logger,
      config,
      attemptLimiters: createAttemptLimiters(pool),
      accessTokenKey: await importAccessTokenKey(config.tokenSecret),
    };
    pushServer = await startPushServer(dependencies);
    const httpServer = await startHttpServer(createApp(dependencies), config, {
      path: PUSH_SOCKET_PATH,
      listener: pushServer.handleUpgrade,
    });
    return {
      url: httpServer.url,
      dependencies,
      pushServer,
      close: async () => {
        await pushServer?.close();
        await httpServer.close();
        await database.destroy();
      },
    };
  } catch (error) {
    await pushServer?.close();
    await database.destroy();
    throw error;
  }
}
