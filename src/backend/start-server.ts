import { createApp } from './app';
import type { AppConfig } from './config/config';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import { startHttpServer } from './http-server';
import { createLogger } from './logger';
import { importAccessTokenKey } from './security/access-token';
import { createAttemptLimiters } from './security/attempt-limits';
import { createDiskPhotoStore } from './storage/disk-photo-store';

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  /** Finishes the requests in flight, then disconnects from the database. */
  close: () => Promise<void>;
}

/** Connects to the database, migrates it and listens. */
export async function startServer(
  config: AppConfig,
  {
    clock = { now: () => new Date() },
    logger = createLogger(),
  }: Partial<Pick<Dependencies, 'clock' | 'logger'>> = {},
): Promise<RunningServer> {
  const pool = createPool(config.databaseUrl, logger);
  const database = createDatabase(pool);
  try {
    await migrateDatabase(database);
    const dependencies: Dependencies = {
      database,
      photoStore: await createDiskPhotoStore(config.photoDirectory),
      clock,
      logger,
      config,
      attemptLimiters: createAttemptLimiters(pool),
      accessTokenKey: await importAccessTokenKey(config.tokenSecret),
    };
    const httpServer = await startHttpServer(createApp(dependencies), config);
    return {
      url: httpServer.url,
      dependencies,
      close: async () => {
        await httpServer.close();
        await database.destroy();
      },
    };
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
