import type { Clock } from '@standfast/domain';
import type { Logger } from 'pino';
import type { AppConfig } from './config/config';
import type { Database } from './database/database';
import type { PushGateway } from './push/push-gateway';
import type { AccessTokenCodec } from './security/access-token';
import type { AttemptLimiters } from './security/attempt-limits';
import type { PhotoStore } from './storage/photo-store';

export interface Dependencies {
  database: Database;
  photoStore: PhotoStore;
  pushGateway: PushGateway;
  clock: Clock;
  logger: Logger;
  config: AppConfig;
  attemptLimiters: AttemptLimiters;
  accessTokenCodec: AccessTokenCodec;
}
