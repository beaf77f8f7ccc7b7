import type { Database } from '../database/database';
import { upsertDeviceToken } from '../models/device-token.model';
import { publishRecipients } from './push-channel';
import type { PushGateway } from './push-gateway';

/** Sends no content: an alerted phone syncs, and reads the notification from the feed. */
export function createSocketPushGateway(database: Database): PushGateway {
  return {
    registerToken: (userId, token, platform) =>
      upsertDeviceToken(database, { userId, token, platform }),
    send: userIds => publishRecipients(database, userIds),
  };
}
