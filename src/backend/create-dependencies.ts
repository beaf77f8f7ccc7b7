import type { AppConfig } from './config/config';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import { createLogger } from './logger';
import type { PushGateway } from './push/push-gateway';
import { createSocketPushGateway } from './push/socket-push-gateway';
import { createAccessTokenCodec } from './security/access-token';
import { createAttemptLimiters } from './security/attempt-limits';
import { createDiskPhotoStore } from './storage/disk-photo-store';

export interface DependencyOptions extends Partial<
  Pick<Dependencies, 'clock' | 'logger'>
> {
  /** Receives the production gateway and returns the one that the services use. */
  wrapPushGateway?: (gateway: PushGateway) => PushGateway;
}

/** Connects to the database and migrates it. The caller must call `database.destroy()`. */
export async function createDependencies(
  config: AppConfig,
  {
    clock = { now: () => new Date() },
    logger = createLogger(),
    wrapPushGateway = gateway => gateway,
  }: DependencyOptions = {},
): Promise<Dependencies> {
  const pool = createPool(config.databaseUrl, logger);
  const database = createDatabase(pool);
  try {
    await migrateDatabase(database);
    return {
      database,
      photoStore: await createDiskPhotoStore(config.photoDirectory),
      pushGateway: wrapPushGateway(createSocketPushGateway(database)),
      clock,
      logger,
      config,
      attemptLimiters: createAttemptLimiters(pool),
      accessTokenCodec: await createAccessTokenCodec(config.tokenSecret),
    };
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
